import { expect, test } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany } from '../../support/TestCompany';

const server = await setUpTestServer();

test('defers a merchant event dated next year, so that a later suspension still applies', async () => {
  const company = await createTestCompany(server);
  const feeRules = [{ method: 'pix' as const, installments: 1, rateBp: 99, fixedCents: 0 }];
  const occurredAt = '2028-01-11T15:00:00Z';

  const reply = await company.sendEvent({ type: 'merchant.approved', settlementPlan: 'd1', feeRules, occurredAt });
  server.clock.advance(1_000);
  await company.applyEvent({ type: 'merchant.suspended', reason: 'Em análise' });

  expect(await company.getCompany()).toMatchObject({ status: 'suspended' });
  expect(reply).toMatchObject({ status: 503, body: { results: [{ decision: 'retry' }] } });
});

test('refuses a sale dated in 1970, which would settle at once', async () => {
  const company = await createTestCompany(server);
  const sale = { providerRef: 'tx-1', method: 'credit', installments: 12, grossCents: 120_000 } as const;

  const reply = await company.sendEvent({ type: 'sale.approved', ...sale, occurredAt: '1970-01-01T00:00:00Z' });

  expect(reply).toMatchObject({ status: 400, body: { param: 'events.0.occurredAt' } });
});
