import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK, PORTS } from './settings';

const MIN_NODE_MAJOR = 24;
const MIN_FIREBASE_VERSION = '14.27.0';
const JAVA_MAJOR_BY_FIREBASE_MAJOR: Record<string, number> = { 14: 17, 15: 21 };
const LATEST_JAVA_MAJOR = 25;

/** A problem that the developer can fix. It is printed as one line, with no stack trace. */
export class SetupError extends Error {}

/** The first version number that the command prints, or null if it does not run. */
function getVersion(command: string, versionFlag: string): string | null {
  const { stdout, stderr } = spawnSync(command, [versionFlag], { encoding: 'utf8' });
  return `${stdout ?? ''}${stderr ?? ''}`.match(/\d+(\.\d+)*/)?.[0] ?? null;
}

function assertVersion(name: string, version: string | null, minimum: string): asserts version is string {
  if (version !== null && version.localeCompare(minimum, 'en', { numeric: true }) >= 0) return;
  throw new SetupError(`${name} ${minimum} or newer is required; found ${version ?? 'none on PATH'}.`);
}

export function assertPrerequisites(): void {
  assertVersion('Node.js', process.versions.node, String(MIN_NODE_MAJOR));
  const firebaseVersion = getVersion('firebase', '--version');
  assertVersion('The Firebase CLI', firebaseVersion, MIN_FIREBASE_VERSION);
  const javaMajor = JAVA_MAJOR_BY_FIREBASE_MAJOR[parseInt(firebaseVersion, 10)] ?? LATEST_JAVA_MAJOR;
  assertVersion('Java', getVersion('java', '-version'), String(javaMajor));
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH || spawnSync('which', ['chromium'], { encoding: 'utf8' }).stdout.trim();
  if (executablePath) return executablePath;
  throw new SetupError('Chromium is required: put chromium on PATH, or set CHROMIUM_PATH.');
}

export async function assertPortsFree(): Promise<void> {
  for (const [service, port] of Object.entries(PORTS)) {
    const server = createServer().listen(port, LOOPBACK);
    await once(server, 'listening').catch(() => {
      throw new SetupError(`Port ${port} (${service}) is in use. Stop what is using it, such as another npm run dev.`);
    });
    await once(server.close(), 'close');
  }
}
