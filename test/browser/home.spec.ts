import { randomUUID } from 'node:crypto';
import { STANDARD_FEE_RULES } from '../fakeProvider/feeTable';
import { createTestCompany } from '../support/TestCompany';
import { expect, test } from './support/fixtures';

test('an owner reads the day, picks a unit, hides amounts and goes offline', async ({ page, t, openApp, capture }) => {
  await openApp('owner');
  await expect(page.getByText(t('home.today.live'))).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture('home-owner');

  await page.getByText(t('common.allUnits')).click();
  await capture('home-unit-picker');
  await page.getByRole('radio').nth(1).click();
  await page.getByRole('button', { name: t('home.header.hideAmounts') }).click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture('home-hidden');

  await page.getByRole('button', { name: t('home.header.showAmounts') }).click();
  await page.context().setOffline(true);
  await expect(page.getByText(t('shell.offline.banner'))).toBeVisible();
  await expect(page.getByText(t('home.today.live'))).toBeHidden();
  await capture('home-offline');
});

test('an operator has no money shortcuts', async ({ page, t, openApp, capture }) => {
  await openApp('operator');
  await expect(page.getByText(t('reports.averageTicket'))).toBeVisible();
  await expect(page.getByRole('button', { name: t('home.shortcuts.withdraw') })).toBeHidden();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture('home-operator');
});

test('a new company follows its first steps', async ({ page, t, server, openApp, capture }) => {
  const company = await createTestCompany(server, { status: 'pending' });
  await openApp(company.owner);
  const closeReviewButton = page.getByRole('button', { name: t('common.actions.close') });
  await closeReviewButton.click();
  await page.getByRole('button', { name: t('shell.companyStatus.pending') }).click();
  await closeReviewButton.click();
  await expect(page.getByText(t('home.today.title'))).toBeVisible();
  await expect(page.getByText(t('home.firstSteps.progress', { current: 1, total: 4 }))).toBeVisible();
  await capture('home-pending');

  await company.applyEvent({ type: 'merchant.approved', settlementPlan: 'd1', feeRules: STANDARD_FEE_RULES });
  await page.getByRole('button', { name: t('home.firstSteps.dismiss') }).click();
  await expect(page.getByText(t('sales.list.emptyTitle'))).toBeVisible();
  await capture('home-empty');
});

test('long names, large amounts and a negative balance fit', async ({ page, t, server, openApp, capture }) => {
  const name = 'Panificadora e Confeitaria Nossa Senhora Aparecida '.repeat(3).slice(0, 110);
  const company = await createTestCompany(server, { tradeName: name, unitNames: [name] });
  const { providerRef } = await company.fund(100_000_000);
  const withdrawal = { unitId: company.unitId, amountCents: 100_000_000, pixKey: null, actionCode: null };
  await company.owner.call('requestWithdrawal', { idempotencyKey: randomUUID(), ...withdrawal });
  await company.applyEvent({ type: 'sale.chargeback', providerRef, disputeId: randomUUID() });
  await company.sendSale({ method: 'credit', grossCents: 100_000_000 });

  await openApp(company.owner);
  await expect(page.getByText(t('home.balance.negativeTitle'), { exact: true })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture('home-negative');
});
