import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { createLogger } from '../../functions/src/core/logger';
import { createSmtpMailer } from '../../functions/src/core/mailer';
import { getCompanies } from '../../functions/src/core/references';
import { findEmailCode } from '../../test/support/findEmailCode';
import { startSharedServer } from '../../test/support/startSharedServer';
import { startConsole } from '../console/startConsole';
import { LOGINS } from '../seed/logins';
import { seedBakery } from '../seed/seedBakery';
import { exposeOnLan } from './exposeOnLan';
import { restoreProvider } from './restoreProvider';
import type { OnStop } from './runScript';
import { FUNCTIONS_URL, getLocalUrl, LOOPBACK, PORTS } from './settings';
import { startBackend } from './startBackend';
import { startMetro } from './startMetro';
import { startScheduler } from './startScheduler';
import { startWebhookReceiver } from './startWebhookReceiver';
import { watchFunctions } from './watchFunctions';

const DATA_DIRECTORY = '.dev-data/emulators';
/** Exists while the seed runs, so that an interrupted one starts over. */
const SEEDING_MARKER_PATH = '.dev-data/seeding';

export async function startDevelopmentStack({ isOnLan }: { isOnLan: boolean }, onStop: OnStop): Promise<void> {
  if (existsSync(SEEDING_MARKER_PATH)) await rm(DATA_DIRECTORY, { recursive: true, force: true });
  console.log('Starting the emulators...');
  await startBackend({ dataDirectory: DATA_DIRECTORY, onEmail: printEmail }, onStop);
  await watchFunctions(onStop);
  onStop(() => console.log('\nStopping, and saving the data...'));
  onStop((await startWebhookReceiver((event) => console.log(`Webhook received: ${event.type} ${event.id}`))).close);

  const host = isOnLan ? exposeOnLan(onStop) : LOOPBACK;
  const metroStart = startMetro(host, onStop);

  const server = await startSharedServer();
  onStop(server.stop);
  if ((await getCompanies(server.context).limit(1).get()).empty) {
    console.log('First run: seeding 60 days of a bakery, which takes about a minute...');
    await writeFile(SEEDING_MARKER_PATH, '');
    await seedBakery(server);
    await rm(SEEDING_MARKER_PATH);
  } else {
    await restoreProvider(server);
  }

  const context = { ...server.context, mailer: createSmtpMailer(server.context.config), logger: createLogger('dev') };
  startScheduler({ ...context, logger: { ...context.logger, info: () => {} } }, server.provider, onStop);
  await startConsole(context, server.provider, onStop);
  await metroStart;
  printAddresses(host);
}

function printEmail(email: { to: { address: string }[]; subject: string; text?: string }): void {
  const code = findEmailCode(email);
  console.log(`E-mail to ${email.to[0]?.address}: ${code ? `code ${code}` : email.subject}`);
}

function printAddresses(host: string): void {
  const logins = Object.entries(LOGINS).map(
    ([role, login]) => `  ${role.padEnd(10)}${login.email.padEnd(24)}${login.password}`,
  );
  console.log(`
Vintém is running. Ctrl+C stops it.

  App (preview, or a development build)  http://${host}:${PORTS.metro}
  Dev console                            ${getLocalUrl('console')}
  Inbox                                  ${getLocalUrl('inbox')}
  API                                    ${FUNCTIONS_URL}/api/v1

Test logins (their e-mail codes appear here):

${logins.join('\n')}
`);
}
