import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import type { ServerContext } from '../../functions/src/core/context';
import { getCollectionGroup } from '../../functions/src/core/references';
import type { FakeProviderClient } from '../../test/fakeProvider/FakeProviderClient';
import { listenOnLoopback } from '../stack/listenOnLoopback';
import type { OnStop } from '../stack/runScript';
import { PORTS } from '../stack/settings';
import { commands, type CommandContext } from './commands';
import { readConsoleState } from './readConsoleState';
import { renderConsole } from './renderConsole';

const TRAFFIC_INTERVAL_MS = 4_000;

/** One page that drives the fake provider. */
export async function startConsole(server: ServerContext, provider: FakeProviderClient, onStop: OnStop): Promise<void> {
  let trafficTimer: NodeJS.Timeout | undefined;

  async function toggleTraffic(context: CommandContext): Promise<string> {
    const wasOn = trafficTimer !== undefined;
    clearInterval(trafficTimer);
    trafficTimer = wasOn
      ? undefined
      : setInterval(() => commands.sendRandomSale(context).catch(console.error), TRAFFIC_INTERVAL_MS);
    return wasOn ? 'Steady sales stopped.' : 'Steady sales started.';
  }

  const app = new Hono()
    .get('/console.css', serveStatic({ root: 'dev/console' }))
    .get('/', async (http) => {
      const state = await readConsoleState(server, http.req.query('company'));
      return http.html(
        renderConsole(state, { message: http.req.query('message'), isTrafficOn: trafficTimer !== undefined }),
      );
    })
    .post('/', async (http) => {
      const form = Object.fromEntries(new URLSearchParams(await http.req.text()));
      const command = Object.entries({ ...commands, toggleTraffic }).find(([name]) => name === form.command)?.[1];
      if (!command) return http.notFound();
      const { company } = await readConsoleState(server, http.req.query('company'));
      const message = await command({ server, provider, companyId: company.id }, form).catch(String);
      return http.redirect(`/?${new URLSearchParams({ company: company.id, message })}`, 303);
    })
    .post('/charges/:saleId/pay', async (http) => {
      const saleId = http.req.param('saleId');
      const sale = (await getCollectionGroup(server, 'sales').where('id', '==', saleId).get()).docs[0]?.data();
      if (!sale) return http.notFound();
      return http.text(`${await commands.payCharge({ server, provider, companyId: sale.companyId }, { saleId })}\n`);
    });

  onStop((await listenOnLoopback(app, PORTS.console)).close);
  onStop(() => clearInterval(trafficTimer));
}
