import { randomUUID } from 'node:crypto';
import { createTestCompany } from '../support/TestCompany';
import { expect, test } from './support/fixtures';

const LONG_NAME = 'Comércio de Pães, Doces e Salgados Nossa Senhora Aparecida '.repeat(2).slice(0, 115);

test('an owner withdraws, follows the result and finds it in the history', async ({
  page,
  server,
  t,
  openApp,
  capture,
}) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true }).last();
  const company = await createTestCompany(server, { unitNames: ['Centro', 'Jardins'] });
  await company.fund(2_024_073);
  await server.provider.queueBehavior(company.id, 'payout', { payoutStatus: 'failed' });
  for (const amountCents of [35_000, 120_000]) {
    const request = { idempotencyKey: randomUUID(), unitId: company.unitId, amountCents, pixKey: null };
    await company.owner.call('requestWithdrawal', request);
  }
  await server.provider.queueBehavior(company.id, 'payout', { payoutStatus: 'processing' });
  await openApp(company.owner, '/withdraw');

  for (const key of ['2', '00', '00', '00', t('common.actions.continue')]) await getButton(key).click();
  await expect(page.getByText(t('errors.insufficientBalance'))).toBeVisible();
  await capture('withdrawals-refused');
  await getButton(t('common.field.deleteDigit')).click();
  await capture('withdrawals-amount');

  await getButton(t('common.actions.continue')).click();
  await expect(page.getByText(t('withdrawals.confirmation.countOfLimit', { number: 2, limit: 5 }))).toBeVisible();
  await capture('withdrawals-confirmation');
  await getButton(t('withdrawals.payout.confirmWith.biometrics')).click();
  await expect(page.getByText(t('withdrawals.payout.results.withdrawal.progress'))).toBeVisible();
  await capture('withdrawals-processing');

  const [{ id }] = (await company.list('withdrawals')).filter(({ status }) => status === 'processing');
  await company.applyEvent(
    await server.provider.finishPayout(company.id, { kind: 'withdrawal', payoutId: id, status: 'paid' }),
  );
  await expect(getButton(t('withdrawals.payout.shareReceipt'))).toBeVisible();
  await capture('withdrawals-paid');

  await getButton(t('withdrawals.history.open')).click();
  await expect(page.getByRole('button', { name: /Padaria Aurora Ltda/ })).toHaveCount(3);
  await capture('withdrawals-history');
  await getButton(t('common.status')).click();
  await page.getByRole('radio', { name: t('withdrawals.payout.statuses.failed') }).click();
  await expect(page.getByRole('button', { name: /Padaria Aurora Ltda/ })).toHaveCount(1);
  await page.getByRole('button', { name: /Padaria Aurora Ltda/ }).click();
  await expect(page.getByText(t('withdrawals.payout.results.withdrawal.failure'))).toBeVisible();
  await capture('withdrawals-failed');
  expect(await company.verifyLedger()).toEqual([]);
});

test('the withdrawal screens hold long names, another key and no connection', async ({
  page,
  context,
  server,
  t,
  openApp,
  capture,
}) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true }).last();
  const company = await createTestCompany(server, { tradeName: LONG_NAME, unitNames: [LONG_NAME, 'Jardins'] });
  await company.fund(100_000_000);
  await openApp(company.owner, '/withdrawals');
  await expect(page.getByText(t('withdrawals.history.emptyTitle'))).toBeVisible();
  await capture('withdrawals-empty');

  await getButton(t('withdrawals.history.newWithdrawal')).click();
  await getButton(`${t('withdrawals.payout.source')}: ${t('common.allUnits')}`).click();
  await capture('withdrawals-source');
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await getButton(t('withdrawals.withdrawAll')).click();
  await getButton(t('common.actions.change')).click();
  await page.getByRole('textbox', { name: t('settings.pixKey.label') }).fill('cobranca@moinho.example');
  await capture('withdrawals-key');
  await getButton(t('withdrawals.destination.useKey')).click();
  await getButton(t('common.actions.continue')).click();
  await expect(page.getByText(t('withdrawals.confirmation.newKey'))).toBeVisible();
  await capture('withdrawals-new-key');

  await getButton(t('common.actions.back')).click();
  await context.setOffline(true);
  await expect(getButton(t('common.offline'))).toBeDisabled();
  await capture('withdrawals-offline');
});

test('a sale is refunded', async ({ page, server, t, openApp, capture }) => {
  const company = await createTestCompany(server);
  const { saleId } = await company.sendSale();
  await openApp(company.owner, `/sales/${saleId}`);

  await page.getByRole('button', { name: t('sales.actions.more') }).click();
  await page.getByRole('button', { name: t('sales.actions.refund') }).click();
  await expect(page.getByText(t('withdrawals.refund.cost.scheduled'))).toBeVisible();
  await capture('withdrawals-refund');
  await page.getByRole('button', { name: t('withdrawals.payout.confirmWith.biometrics') }).click();

  await expect(page.getByRole('button', { name: t('withdrawals.payout.shareReceipt') })).toBeVisible();
  await capture('withdrawals-refunded');
  expect(await company.verifyLedger()).toEqual([]);
});
