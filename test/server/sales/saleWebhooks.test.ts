import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { getCompanies } from '../../../functions/src/core/references';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany } from '../../support/TestCompany';
import { createCharge } from '../charges/chargeFixtures';
import { FIRST_DUE_INSTANT } from './saleFixtures';

const server = await setUpTestServer();

test("enqueues one delivery for each change in a charge's life, and none for a duplicate event", async () => {
  const company = await createTestCompany(server);
  await getCompanies(server.context)
    .doc(company.id)
    .update({ webhookEndpointIds: [randomUUID()] });
  const { id: saleId, providerRef } = await createCharge(company);
  server.clock.advance(1000);
  await company.owner.call('cancelCharge', { saleId });
  for (const event of [
    { type: 'charge.paid', providerRef, paidCents: 5000 },
    { type: 'sale.chargeback', providerRef, disputeId: 'dispute-1' },
    { type: 'sale.disputeWon', providerRef, disputeId: 'dispute-1' },
  ] as const) {
    server.clock.advance(1000);
    await company.applyEvent(event);
    await company.applyEvent(event);
  }
  server.clock.set(FIRST_DUE_INSTANT);
  await company.settle();

  const deliveries = await company.list('webhookDeliveries');
  deliveries.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  expect(deliveries.map((delivery) => delivery.eventType)).toEqual([
    'sale.pending',
    'sale.expired',
    'sale.approved',
    'sale.chargeback',
    'sale.approved',
    'receivable.settled',
  ]);
  expect(await company.verifyLedger()).toEqual([]);
});
