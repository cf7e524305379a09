import { EXPO_ENVIRONMENT, startService } from './childProcess';
import type { OnStop } from './runScript';
import { LOOPBACK, PORTS } from './settings';

/** Serves the dev entry point, to browsers and development builds. The app reaches the emulators at `host`. */
export function startMetro(host: string, onStop: OnStop): Promise<void> {
  const hostOption = host === LOOPBACK ? '--localhost' : '--lan';
  return startService(
    {
      name: 'expo',
      command: ['node_modules/.bin/expo', 'start', 'dev', '--dev-client', '--port', String(PORTS.metro), hostOption],
      // With CI set, Metro does not watch files.
      environment: { ...EXPO_ENVIRONMENT, CI: undefined, EXPO_PUBLIC_EMULATOR_HOST: host },
      readyPattern: /Waiting on/,
      echoPattern: /Bundling failed|Unable to resolve/,
    },
    onStop,
  );
}
