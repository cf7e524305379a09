import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { addCalendarDays, getSaoPauloDate } from '@vintem/domain';
import { buildBillLine } from '../../dev/seed/buildBillLine';
import { createRandom } from '../../dev/seed/random';
import { createTestCompany } from '../support/TestCompany';
import { expect, test } from './support/fixtures';
import { printDocument, readSharedDocument } from './support/sharedDocuments';

const LONG_NAME = 'Panificadora e Confeitaria Nossa Senhora Aparecida do Jardim das Laranjeiras '
  .repeat(2)
  .slice(0, 120);

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();
const scrollToTop = (page: Page, text: string) =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());

test('an owner explores the reports', async ({ page, t, openApp, capture }) => {
  const chart = page.getByRole('slider');
  await openApp('owner', '/reports');
  await expect(chart).toBeVisible();
  await capture('reports-days');

  await chart.click({ position: { x: 60, y: 120 } });
  await expect(chart).toHaveAttribute('aria-valuenow', '0');
  await page.getByRole('tab', { name: t('reports.granularities.week') }).click();
  await expect(chart).toHaveAttribute('aria-valuemax', '11');
  await capture('reports-weeks');
  await page.getByRole('tab', { name: t('reports.granularities.month') }).click();
  await expect(chart).toHaveAccessibleName(t('reports.trend.label.month'));
  await capture('reports-months');

  await page.getByRole('tab', { name: t('reports.granularities.day') }).click();
  await pressButton(page, t('common.periods.title'));
  await page.getByRole('radio', { name: t('common.periods.last30Days') }).click();
  await pressButton(page, t('reports.groupBy'));
  await page.getByRole('radio', { name: t('reports.dimensions.deviceId') }).click();
  await expect(chart).toHaveAttribute('aria-valuemax', '29');
  await capture('reports-30-days');
  await scrollToTop(page, t('reports.dimensions.deviceId'));
  await capture('reports-devices');
  await scrollToTop(page, t('reports.netTitle'));
  await capture('reports-comparison');

  await pressButton(page, t('reports.csv.export'));
  await expect(page.getByText(t('exports.csv'))).toBeVisible();
  await capture('reports-export');
});

test('an owner reads the balance, the forecast and the closing', async ({ page, t, openApp, capture }) => {
  await openApp('owner', '/forecast');
  await expect(page.getByRole('slider')).toBeVisible();
  await capture('reports-forecast');
  await scrollToTop(page, t('reports.forecast.receivables'));
  await capture('reports-forecast-days');

  await pressButton(page, t('reports.balance.availableNow'));
  await expect(page.getByText(t('reports.balance.opening'))).toBeVisible();
  await capture('reports-balance');

  await openApp('owner', '/closing');
  await pressButton(page, t('reports.closing.previousDay'));
  await expect(page.getByText(t('reports.total'), { exact: true })).toBeVisible();
  await capture('reports-closing');
});

test('a new company starts empty, then meets large and negative amounts', async ({
  page,
  server,
  t,
  openApp,
  capture,
}) => {
  const company = await createTestCompany(server, { unitNames: [LONG_NAME, 'Jardins'] });
  await openApp(company.owner, '/reports');
  await expect(page.getByText(t('reports.emptyTitle'))).toBeVisible();
  await capture('reports-empty');

  const { serial } = await company.addDevice({ label: LONG_NAME });
  await company.sendSale({ method: 'debit', grossCents: 100_000_000, deviceSerial: serial });
  await company.sendSale({ grossCents: 950, unitId: company.unitIds[1] });
  await pressButton(page, t('reports.groupBy'));
  await page.getByRole('radio', { name: t('reports.dimensions.deviceId') }).click();
  await expect(page.getByText(t('reports.noDevice'))).toBeVisible();
  await capture('reports-large-amount');

  const random = createRandom(company.id);
  const dueDate = addCalendarDays(getSaoPauloDate(new Date()), 20);
  for (const [payee, amountCents] of [
    [LONG_NAME, 100_000_000],
    ['Moinho Sul Ltda', 35_000_000],
    ['Águas do Vale', null],
  ] as const) {
    const { line, barcode } = buildBillLine(random, { amountCents: amountCents ?? 1, dueDate });
    await server.provider.setBill(company.id, barcode, { payee, amountCents });
    await company.owner.call('saveBill', { unitId: company.unitId, line });
  }
  await openApp(company.owner, '/forecast');
  await expect(page.getByText('Águas do Vale')).toBeVisible();
  await capture('reports-forecast-negative');

  const { providerRef } = await company.fund(250_000);
  const withdrawal = { idempotencyKey: randomUUID(), unitId: company.unitId, amountCents: 200_000, pixKey: null };
  await company.owner.call('requestWithdrawal', withdrawal);
  await company.applyEvent({ type: 'sale.chargeback', providerRef, disputeId: randomUUID() });
  await pressButton(page, t('reports.balance.availableNow'));
  await expect(
    page.getByRole('alert').getByText(t('home.balance.negativeMessage', { amount: 'R$ 2.000,00' })),
  ).toBeVisible();
  await capture('reports-balance-negative');
});

test('an operator sends the closing', async ({ page, server, t, openApp, capture, context }, testInfo) => {
  const company = await createTestCompany(server);
  const { serial: deviceSerial } = await company.addDevice();
  await openApp(await company.addMember('operator'), '/closing');
  await expect(page.getByText(t('reports.closing.emptyTitle'))).toBeVisible();
  await capture('reports-closing-empty');

  const { providerRef } = await company.sendSale({ grossCents: 4290 });
  for (const method of ['credit', 'debit', 'slip', 'transfer'] as const)
    await company.sendSale({ method, deviceSerial });
  await company.applyEvent({ type: 'sale.refunded', providerRef });
  const refusal = { providerRef: randomUUID(), method: 'debit', grossCents: 1850, reason: 'issuerDeclined' } as const;
  await company.applyEvent({ type: 'sale.refused', deviceSerial, ...refusal });
  await expect(page.getByText('R$ 18,50', { exact: true }).filter({ visible: true })).toBeVisible();
  await capture('reports-closing-operator');

  await pressButton(page, t('reports.closing.share'));
  const html = await readSharedDocument(page.getByRole('button', { name: 'PDF' }));
  const printedPage = await printDocument(page, html, testInfo.outputPath('closing'));
  await expect(printedPage.getByText('R$ 442,90')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByRole('button', { name: t('common.offline') })).toBeDisabled();
  await capture('reports-closing-offline');
});
