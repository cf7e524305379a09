import { Hono } from 'hono';
import { timeout } from 'hono/timeout';
import type { ServerContext } from '../core/context';
import { getErrorFields } from '../core/logger';
import { getPrivateCollection } from '../core/references';

const TIMEOUT_MS = 5000;

/** Answers 200 when the instance has a valid configuration and can read Firestore, and 503 when the read fails. */
export function createHealthEndpoint(createContext: () => ServerContext): Hono {
  return new Hono()
    .use(timeout(TIMEOUT_MS))
    .get('/', async (http) => {
      await getPrivateCollection(createContext(), 'monitoring').doc('health').get();
      return http.json({ status: 'ok' }, 200, { 'Cache-Control': 'no-store' });
    })
    .onError((error, http) => {
      createContext().logger.error('Health check failed', getErrorFields(error));
      return http.json({ status: 'unavailable' }, 503);
    });
}
