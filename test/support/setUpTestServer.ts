import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach } from 'vitest';
import { clearFirestore } from './clearFirestore';
import { saveIndexUsage } from './indexUsage';
import { startLocalServer, type LocalServer } from './LocalServer';

/** A Monday, 12:00 in São Paulo. */
export const TEST_START = '2027-01-11T15:00:00.000Z';

/**
 * Gives a vitest file a server in a project of its own, so that its jobs and its clock reach no other file's data.
 * Each test starts at TEST_START. Call it at the top of the file: `const server = await setUpTestServer();`
 */
export async function setUpTestServer(parameters?: Record<string, string>): Promise<LocalServer> {
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  const server = await startLocalServer({ projectId, parameters });
  server.clock.set(TEST_START);

  beforeEach(() => server.clock.set(TEST_START));
  afterAll(async () => {
    await saveIndexUsage(projectId);
    await server.stop();
    await clearFirestore(projectId);
  });
  return server;
}
