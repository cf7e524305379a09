import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';
import { createTestCompany } from '../support/TestCompany';
import { expect, test } from './support/fixtures';

const LONG_NAME = 'Padaria e Confeitaria Nossa Senhora da Conceição Aparecida do Jardim das Oliveiras, '
  .repeat(2)
  .slice(0, 120);

async function chooseFilter(page: Page, filterName: string, optionName: string) {
  await page.getByRole('button', { name: new RegExp(`^${filterName}(:|$)`) }).click();
  await page.getByRole('radio', { name: optionName, exact: true }).click();
}

test('the statement filters, selects a whole day and opens a sale', async ({ page, t, openApp, capture }) => {
  await openApp('owner', '/statement');
  // Early in a month, the default period may have no entries.
  await chooseFilter(page, t('common.periods.title'), t('common.periods.last7Days'));
  await expect(page.getByText(t('statement.day.balance')).first()).toBeVisible();
  await expect(page.getByText(t('common.net'), { exact: true })).toBeVisible();
  await capture('statement-list');

  await page.getByRole('button', { name: t('statement.selection.start') }).click();
  const dayCheckbox = page.getByRole('checkbox', { name: t('statement.day.whole') }).first();
  await dayCheckbox.click();
  await expect(dayCheckbox).toBeChecked();
  await capture('statement-selection');

  await chooseFilter(page, t('statement.filters.reconciliation'), t('statement.filters.unreconciled'));
  await expect(page.getByText(t('common.gross'), { exact: true })).toBeHidden();
  await expect(page.getByRole('checkbox').first()).not.toBeChecked();
  await capture('statement-unreconciled');

  await chooseFilter(page, t('statement.filters.reconciliation'), t('common.all'));
  await chooseFilter(page, t('statement.filters.type'), t('statement.types.settlement'));
  await expect(page.getByText(t('statement.day.subtotal')).first()).toBeVisible();
  await expect(dayCheckbox).toBeHidden();
  await capture('statement-filtered');

  await page
    .getByRole('button', { name: `${t('statement.kinds.settlement')} ·` })
    .first()
    .click();
  await expect(page).toHaveURL(/\/sales\/[\w-]+$/);
});

test('a new statement fills, is reconciled and exported', async ({ page, server, t, openApp, capture }) => {
  const company = await createTestCompany(server, { unitNames: [LONG_NAME] });
  await openApp(company.owner, '/statement');
  await expect(page.getByText(t('statement.empty.title'))).toBeVisible();
  await capture('statement-empty');

  await company.fund(100_000_000);
  const { providerRef } = await company.sendSale({ grossCents: 5000, occurredAt: '2026-12-01T15:00:00.000Z' });
  await company.settle();
  await company.applyEvent({ type: 'sale.refunded', providerRef });
  const withdrawal = { idempotencyKey: randomUUID(), unitId: company.unitId, amountCents: 200_000, pixKey: null };
  await company.owner.call('requestWithdrawal', withdrawal);
  await page.getByRole('checkbox', { name: t('statement.kinds.withdrawal') }).click();
  await expect.poll(async () => (await company.list('statementEntries')).some((entry) => entry.reconciled)).toBe(true);
  await capture('statement-large-amount');

  await page.getByRole('button', { name: t('common.actions.export') }).click();
  await capture('statement-export');
  const progressCapture = Promise.withResolvers<void>();
  await page.route('**/writeAudit', (route) => progressCapture.promise.then(() => route.continue()));
  await page.getByRole('button', { name: t('exports.ofx') }).click();
  await expect(page.getByText(t('exports.rowCount', { count: 5, formattedCount: '5' }))).toBeVisible();
  await capture('statement-export-progress');
  const downloadEvent = page.waitForEvent('download');
  progressCapture.resolve();
  expect(await readFile(await (await downloadEvent).path(), 'utf8')).toContain('<BALAMT>998000.00</BALAMT>');
  await capture('statement-export-done');
  await page.getByRole('button', { name: t('common.actions.done') }).click();

  await page.getByRole('button', { name: t('statement.kinds.withdrawal') }).click();
  await expect(page).toHaveURL(new RegExp(withdrawal.idempotencyKey));
  await page
    .getByRole('button', { name: new RegExp(`^(${t('common.actions.back')}|${t('common.actions.close')})$`) })
    .click();

  await page.context().setOffline(true);
  await expect(page.getByRole('checkbox', { name: t('statement.kinds.withdrawal') })).toBeDisabled();
  await capture('statement-offline');
  await page.getByRole('button', { name: t('common.actions.export') }).click();
  await expect(page.getByRole('button', { name: t('exports.csv') })).toBeDisabled();
});

test('a line of the balance explanation opens its entries', async ({ page, server, t, openApp, capture }) => {
  const company = await createTestCompany(server);
  const sale = { method: 'credit', installments: 12, grossCents: 120_000 } as const;
  const occurredAt = new Date(Date.now() - 15 * millisecondsInDay).toISOString();
  const { providerRef } = await company.sendSale({ ...sale, occurredAt });
  await company.settle();
  await company.applyEvent({ type: 'sale.chargeback', providerRef, disputeId: randomUUID() });
  await openApp(company.owner, '/statement');
  await expect(page.getByText(t('statement.row.availablePart', { amount: '− R$ 100,00' }))).toBeVisible();
  await capture('statement-chargeback');
  await chooseFilter(page, t('common.method'), t('common.methods.credit'));
  await expect(page.getByText(t('statement.groups.settlements'), { exact: true }).locator('..')).toContainText(
    'R$ 89,01',
  );
  await capture('statement-subtotals');

  await openApp(company.owner, '/balance');
  await page.getByRole('button', { name: t('statement.types.refund') }).click();
  await expect(page.getByText(t('statement.totals.total')).locator('..')).toContainText('R$ 89,01');
  await capture('statement-entries');
});
