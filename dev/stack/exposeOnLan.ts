import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';
import { SetupError } from './prerequisites';
import type { OnStop } from './runScript';
import { LOOPBACK, PORTS } from './settings';

/** Forwards the three ports that the app uses from this machine's network address, and returns that address. */
export function exposeOnLan(onStop: OnStop): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) throw new SetupError('--lan needs a network connection; this machine has no IPv4 address.');

  for (const port of [PORTS.auth, PORTS.firestore, PORTS.functions]) {
    const proxy = createServer((socket) => pipeline(socket, connect(port, LOOPBACK), socket, () => socket.destroy()));
    proxy.listen(port, address);
    onStop(() => void proxy.close());
  }
  return address;
}
