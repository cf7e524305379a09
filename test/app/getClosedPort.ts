import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { LOOPBACK } from '../../dev/stack/settings';

/** Returns a loopback port that nothing listens on, as when the network is up and the server is not. */
export async function getClosedPort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
