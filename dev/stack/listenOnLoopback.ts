import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { LOOPBACK } from './settings';

export interface LocalListener {
  url: string;
  close: () => void;
}

/** A `port` of 0 takes any free one. */
export async function listenOnLoopback(app: Pick<Hono, 'fetch'>, port: number): Promise<LocalListener> {
  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false })).listen(port, LOOPBACK);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
