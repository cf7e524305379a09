import { addCalendarDays, getSaoPauloDate, getSaoPauloDayStart } from '@vintem/domain';
import { jobs } from '../../functions/src/jobs';
import type { LocalServer } from '../../test/support/LocalServer';
import { createBakery, type Bakery } from './createBakery';
import { INCIDENTS_BY_DAYS_AGO } from './incidents';
import { createRandom } from './random';
import { seedTradingDay } from './seedTradingDay';

const HISTORY_DAYS = 60;

/** Replays a bakery's last 60 days through the real operations, events and jobs, by moving the server's clock. */
export async function seedBakery(server: LocalServer): Promise<Bakery> {
  const random = createRandom('padaria-aurora');
  const end = new Date();
  const today = getSaoPauloDate(end);

  server.clock.set(getSaoPauloDayStart(addCalendarDays(today, -HISTORY_DAYS)));
  const bakery = await createBakery(server);

  for (let daysAgo = HISTORY_DAYS - 1; daysAgo >= 0; daysAgo -= 1) {
    await seedTradingDay(bakery, random, { date: addCalendarDays(today, -daysAgo), end, isToday: daysAgo === 0 });
    for (const runIncident of INCIDENTS_BY_DAYS_AGO[daysAgo] ?? []) await runIncident(bakery, random);
  }

  server.clock.reset();
  for (const { serial } of bakery.counterDevices)
    await bakery.company.applyEvent({ type: 'device.heartbeat', deviceSerial: serial });
  for (const job of Object.values(jobs)) await job.run(server.context);

  const violations = await bakery.company.verifyLedger();
  if (violations.length > 0) throw new Error(`The seeded ledger is inconsistent: ${violations.join(' ')}`);
  return bakery;
}
