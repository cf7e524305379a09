import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import { FUNCTIONS_BUILD_OPTIONS } from '../../scripts/functionsBuildOptions';
import { startFakeProvider } from '../../test/fakeProvider/startFakeProvider';
import { startService } from './childProcess';
import type { OnStop } from './runScript';
import { FUNCTIONS_URL, LOOPBACK, PORTS, PROJECT_ID, SERVER_PARAMETERS, SERVER_SECRETS } from './settings';

const EMULATOR_SETTINGS = {
  METADATA_SERVER_DETECTION: 'none',
  // The emulator starts a process for each concurrent request, up to this many.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

interface BackendOptions {
  /** Where the emulators keep their data between runs. Without it they start empty and save nothing. */
  dataDirectory?: string;
  /** Serves this file's functions in place of the deployed ones. */
  functionsEntryPoint?: string;
  onEmail?: (email: { to: { address: string }[]; subject: string; text?: string }) => void;
}

/** Starts the emulators with the built functions, the mail server and the fake provider. */
export async function startBackend(options: BackendOptions, onStop: OnStop): Promise<void> {
  const { dataDirectory, functionsEntryPoint, onEmail } = options;
  await build({ ...FUNCTIONS_BUILD_OPTIONS, ...(functionsEntryPoint && { entryPoints: [functionsEntryPoint] }) });
  await writeDotenv('functions/.env.local', { ...SERVER_PARAMETERS, METADATA_SERVER_DETECTION: 'none' });
  await writeDotenv('functions/.secret.local', SERVER_SECRETS);

  const { MailDev } = await import('maildev');
  const mailServer = new MailDev({ ip: LOOPBACK, webIp: LOOPBACK, smtp: PORTS.smtp, web: PORTS.inbox, silent: true });
  const { smtp } = await mailServer.start();
  onStop(() => mailServer.stop());
  if (onEmail) smtp.on('new', onEmail);

  const provider = await startFakeProvider({
    port: PORTS.provider,
    sendWebhook: (request) => fetch(`${FUNCTIONS_URL}/providerWebhook`, request),
  });
  onStop(provider.close);

  const dataArguments = dataDirectory
    ? ['--export-on-exit', dataDirectory, ...(existsSync(dataDirectory) ? ['--import', dataDirectory] : [])]
    : [];
  await startService(
    {
      name: 'emulators',
      command: [
        'firebase',
        'emulators:start',
        '--only',
        'auth,firestore,functions',
        '--project',
        PROJECT_ID,
        ...dataArguments,
      ],
      environment: EMULATOR_SETTINGS,
      readyPattern: /All emulators ready/,
      echoPattern: /"severity":"ERROR"|Failed to load function/,
    },
    onStop,
  );
}

function writeDotenv(path: string, values: Record<string, string>): Promise<void> {
  return writeFile(
    path,
    Object.entries(values)
      .map(([name, value]) => `${name}="${value}"\n`)
      .join(''),
  );
}
