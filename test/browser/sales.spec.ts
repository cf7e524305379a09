import { randomUUID } from 'node:crypto';
import { createTestCompany } from '../support/TestCompany';
import { expect, test } from './support/fixtures';

test('an owner filters and searches the sales', async ({ page, t, openApp, capture }) => {
  await openApp('owner', '/sales');
  await expect(page.getByText(/ · R\$/).first()).toBeVisible();
  await capture('sales-list');

  await page.getByRole('button', { name: t('common.status') }).click();
  await page.getByRole('radio', { name: t('sales.statuses.refused') }).click();
  await page.getByRole('button', { name: t('common.actions.search') }).click();
  await page.getByRole('searchbox').fill('42,90');
  await expect(page.getByRole('button', { name: /R\$\s(?!42,90)/ })).toHaveCount(0);
  await expect(page.getByRole('button', { name: /42,90/ }).first()).toBeVisible();
  await capture('sales-search');

  await page.getByRole('searchbox').fill('0,01');
  await expect(page.getByText(t('sales.list.noMatchTitle'))).toBeVisible();
  await capture('sales-no-match');
});

test('a sale shows its fee and installments, and then its chargeback', async ({
  page,
  t,
  server,
  openApp,
  capture,
}) => {
  const company = await createTestCompany(server, { unitNames: ['Centro'] });
  const { serial } = await company.addDevice();
  const card = { cardBrand: 'Visa', cardLast4: '4821', nsu: '004417', authorizationCode: 'A81F20' };
  const occurredAt = new Date(Date.now() - 6 * 86_400_000).toISOString();
  const sale = { method: 'credit' as const, installments: 3, grossCents: 30_000, deviceSerial: serial, ...card };
  const { saleId, providerRef } = await company.sendSale({ ...sale, occurredAt });
  await company.settle();

  await openApp(company.owner, `/sales/${saleId}`);
  await expect(page.getByText(t('sales.installments.title'))).toBeVisible();
  await capture('sales-detail');
  await page.getByRole('button', { name: t('sales.actions.more') }).click();
  await capture('sales-menu');
  await page.getByRole('button', { name: t('sales.actions.refund') }).click();
  await expect(page.getByText(t('withdrawals.refund.warning'))).toBeVisible();
  await page.getByRole('button', { name: t('common.actions.close') }).click();

  await company.applyEvent({ type: 'sale.chargeback', providerRef, disputeId: randomUUID() });
  await expect(page.getByText(t('sales.installments.titleWithheld'))).toBeVisible();
  await capture('sales-chargeback');
  await page.getByText(t('sales.timeline.withheld.chargeback')).last().scrollIntoViewIfNeeded();
  await capture('sales-timeline');
});

test('each status explains itself, with long names and large amounts', async ({
  page,
  t,
  server,
  openApp,
  capture,
}) => {
  test.slow();
  const name = 'Quiosque da Praça de Alimentação do Shopping '.repeat(3).slice(0, 120);
  const company = await createTestCompany(server, { unitNames: [name] });
  const { unitId, owner } = company;
  await company.sendSale({ method: 'credit', installments: 12, grossCents: 100_000_000, cardLast4: '4821' });
  await company.sendSale({ method: 'debit', grossCents: 4_290, deviceSerial: 'PB00000000' });
  const charge = { method: 'pix' as const, unitId, amountCents: 5_000, description: 'Bolo de cenoura' };
  await owner.call('createCharge', { idempotencyKey: randomUUID(), ...charge });
  const { saleId } = await company.sendSale({ grossCents: 6_450 });
  await server.provider.queueBehavior(company.id, 'payout', { payoutStatus: 'processing' });
  await owner.call('refundSale', { idempotencyKey: randomUUID(), saleId });

  await openApp(owner, '/sales');
  await expect(page.getByText(t('sales.refunding'))).toBeVisible();
  await capture('sales-statuses');

  for (const [state, amount, expectedText] of [
    ['refused', '42,90', t('sales.refusalReasons.deviceUnregistered')],
    ['pending', '50,00', t('sales.actions.openCharge')],
    ['refund-in-progress', '64,50', t('sales.installments.titleWithheld')],
    ['large', '1.000.000,00', t('sales.installments.title')],
  ]) {
    await page.getByRole('button', { name: amount }).click();
    await expect(page.getByText(expectedText)).toBeVisible();
    await capture(`sales-${state}`);
    await page.getByRole('button', { name: t('common.actions.back') }).click();
  }
});
