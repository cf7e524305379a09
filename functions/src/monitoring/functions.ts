import { getRequestListener } from '@hono/node-server';
import { onRequest } from 'firebase-functions/https';
import { createContext } from '../runtime';
import { createHealthEndpoint } from './createHealthEndpoint';

/** It needs no credential, so one instance caps what callers can cost. */
export const health = onRequest(
  { maxInstances: 1 },
  getRequestListener(createHealthEndpoint(createContext).fetch, { overrideGlobalObjects: false }),
);
