import { setTimeout as sleep } from 'node:timers/promises';
import type { HttpBindings } from '@hono/node-server';
import { Hono, type Context } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { SERVER_SECRETS } from '../../dev/stack/settings';
import { listenOnLoopback, type LocalListener } from '../../dev/stack/listenOnLoopback';
import { FakeMerchant, type Behavior, type RequestKind } from './FakeMerchant';
import { buildSignedRequest } from './signEvents';

type Http = Context<{ Bindings: HttpBindings }>;

export interface FakeProviderOptions {
  /** 0 takes any free port. */
  port: number;
  sendWebhook: (request: RequestInit) => Promise<Response> | Response;
}

/** Serves the provider's HTTP contract under /merchants, and the commands of FakeProviderClient under /control. */
export function startFakeProvider({ port, sendWebhook }: FakeProviderOptions): Promise<LocalListener> {
  const merchants = new Map<string, FakeMerchant>();

  function getMerchant(http: Http): FakeMerchant {
    const id = http.req.param('merchantId') ?? '';
    const merchant = merchants.get(id) ?? new FakeMerchant();
    merchants.set(id, merchant);
    return merchant;
  }

  function serve(
    kind: RequestKind,
    act: (merchant: FakeMerchant, body: never, id: string, behavior: Behavior) => object | void,
  ) {
    return async (http: Http) => {
      const merchant = getMerchant(http);
      const body = await http.req.json<never>();
      const behavior = merchant.behaviors[kind].shift() ?? {};
      const reply = behavior.fault === 'dropRequest' ? {} : act(merchant, body, http.req.param('id') ?? '', behavior);
      if (behavior.delayMs) await sleep(behavior.delayMs);
      if (behavior.fault) http.env.incoming.socket.destroy();
      return http.json(reply ?? {});
    };
  }

  const contract = new Hono<{ Bindings: HttpBindings }>()
    .use(bearerAuth({ token: SERVER_SECRETS.PROVIDER_API_KEY }))
    .put(
      '/',
      serve('merchant', (merchant, body) => void (merchant.application = body)),
    )
    .put(
      '/charges/:id',
      serve('charge', (merchant, body, id) => ({ code: merchant.createCharge(id, body) })),
    )
    .post(
      '/charges/:id/cancel',
      serve('charge', (merchant, _body, id) => merchant.cancelCharge(id)),
    )
    .post(
      '/pix-key-lookups',
      serve('lookup', (merchant, body) => ({ holderName: merchant.getHolderName(body) })),
    )
    .post(
      '/bill-lookups',
      serve('lookup', (merchant, body: { barcode: string }) => ({ bill: merchant.getBill(body.barcode) })),
    )
    .put(
      '/payouts/:id',
      serve('payout', (merchant, body, id, behavior) => merchant.sendPayout(id, body, behavior.payoutStatus ?? 'paid')),
    );

  const control = new Hono<{ Bindings: HttpBindings }>()
    .post('/events', async (http) => {
      const response = await sendWebhook(buildSignedRequest(await http.req.text()));
      return http.json({ status: response.status, body: await response.json() });
    })
    .post('/:merchantId/behaviors', async (http) => {
      const { kind, behavior } = await http.req.json<{ kind: RequestKind; behavior: Behavior }>();
      getMerchant(http).behaviors[kind].push(behavior);
      return http.json({});
    })
    .post('/:merchantId/bills', async (http) => {
      const { barcode, bill } = await http.req.json();
      getMerchant(http).bills.set(barcode, bill);
      return http.json({});
    })
    .post('/:merchantId/payout-results', async (http) => {
      const { payoutId, status } = await http.req.json();
      return http.json(getMerchant(http).finishPayout(payoutId, status));
    })
    .post('/:merchantId/state', (http) => {
      const { application, charges, payouts } = getMerchant(http);
      return http.json({ application, charges: Object.fromEntries(charges), payouts: [...payouts.values()] });
    });

  return listenOnLoopback(new Hono().route('/merchants/:merchantId', contract).route('/control', control), port);
}
