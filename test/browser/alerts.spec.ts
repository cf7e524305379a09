import { STANDARD_FEE_RULES } from '../fakeProvider/feeTable';
import { createTestCompany } from '../support/TestCompany';
import { expect, test } from './support/fixtures';

test("shows the bakery's alerts", async ({ page, t, openApp, capture }) => {
  await openApp('owner', '/alerts');

  await expect(page.getByText(t('alerts.kinds.withdrawalFailed.title', { amount: 'R$ 500,00' })).last()).toBeVisible();
  await capture('alerts-list');
});

test('gives an operator an Alerts tab', async ({ page, t, openApp, capture }) => {
  await openApp('operator');
  await page.getByRole('tab', { name: t('shell.tabs.AlertsTab') }).click();

  await expect(page.getByRole('heading', { name: t('alerts.title') })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
  await capture('alerts-operator');
});

test('opens a fee change and marks the other alerts as read', async ({ page, t, server, openApp, capture }) => {
  const company = await createTestCompany(server);
  await openApp(company.owner, '/alerts');
  await expect(page.getByText(t('alerts.empty.title'))).toBeVisible();
  await capture('alerts-empty');

  const rateBpByKey: Record<string, number> = { 'credit-3': 419, 'debit-1': 139, 'slip-1': 50 };
  const feeRules = STANDARD_FEE_RULES.map((rule) => ({
    ...rule,
    rateBp: rateBpByKey[`${rule.method}-${rule.installments}`] ?? rule.rateBp,
  }));
  await company.sendSale({ method: 'debit', grossCents: 100_000_000, deviceSerial: 'UNKNOWN1' });
  await company.applyEvent({ type: 'merchant.feesChanged', feeRules });
  await page.getByRole('button', { name: /1,49%.+1,39%|3,99%.+4,19%/ }).click();
  await expect(page.getByText(t('alerts.feeChange.previous', { rate: '3,99%' }))).toBeVisible();
  await capture('alerts-fee-change');

  await page.getByRole('button', { name: t('common.actions.back') }).click();
  await expect(page.getByText(t('alerts.unread'), { exact: true }).first()).toBeVisible();
  await capture('alerts-read-and-unread');
  await page.getByRole('tab', { name: t('alerts.filters.unread') }).click();
  await page.getByRole('button', { name: t('alerts.markAllRead') }).click();
  await expect(page.getByText(t('alerts.noUnread.title'))).toBeVisible();
  await capture('alerts-all-read');
});
