import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { afterAll, beforeEach } from 'vitest';
import { LOOPBACK } from '../../../dev/stack/settings';

interface ReceivedRequest {
  path: string;
  headers: Record<string, string>;
  body: string;
}

function createState() {
  return {
    requests: [] as ReceivedRequest[],
    connectionCount: 0,
    respond: (response: ServerResponse): unknown => response.writeHead(204).end(),
  };
}

/** A loopback endpoint for one test file. Each test starts with no requests, answering 204. */
export async function setUpWebhookReceiver() {
  const state = createState();
  const server = createServer(async (request, response) => {
    const headers = request.headers as Record<string, string>;
    state.requests.push({ path: request.url ?? '', headers, body: await text(request) });
    state.respond(response);
  })
    .on('connection', () => (state.connectionCount += 1))
    .listen(0, LOOPBACK);
  await once(server, 'listening');

  beforeEach(() => void Object.assign(state, createState()));
  afterAll(() => server.close().closeAllConnections());
  const { port } = server.address() as AddressInfo;
  return Object.assign(state, { port, origin: `http://${LOOPBACK}:${port}` });
}
