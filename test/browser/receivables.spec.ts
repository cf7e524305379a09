import { createTestCompany } from '../support/TestCompany';
import { expect, test } from './support/fixtures';

test('the calendar and the list open a sale', async ({ page, t, openApp, capture }) => {
  const row = page.getByRole('button', { name: t('receivables.plans.d1') }).first();
  await openApp('owner', '/receivables');
  await expect(row).toBeVisible();
  await capture('receivables-calendar');

  await page.getByRole('button', { name: t('receivables.showList') }).click();
  await expect(row).toBeVisible();
  await capture('receivables-list');
  await page.getByRole('tab', { name: t('receivables.filters.settled') }).click();
  await expect(row).toContainText(t('receivables.statuses.settled'));
  await capture('receivables-settled');

  await row.click();
  await expect(page).toHaveURL(/\/sales\/[\w-]+$/);
});

test('a new company has no receivables until its first sale', async ({ page, server, t, openApp, capture }) => {
  const company = await createTestCompany(server);
  await openApp(company.owner, '/receivables');
  await expect(page.getByText(t('receivables.empty.scheduled.title'))).toBeVisible();
  await capture('receivables-calendar-empty');
  await page.getByRole('button', { name: t('receivables.showList') }).click();
  await expect(page.getByText(t('receivables.empty.scheduled.title'))).toBeVisible();
  await capture('receivables-list-empty');

  await company.sendSale({ grossCents: 100_000_000 });
  await expect(page.getByRole('button', { name: /R\$ 1\.000\.000,00\s*− R\$ 9\.900,00/ })).toBeVisible();
  await page.getByRole('button', { name: t('receivables.showCalendar') }).click();
  await expect(page.getByRole('button', { name: t('receivables.plans.d1') })).toBeVisible();
  await capture('receivables-large-amount');

  await page.getByRole('button', { name: t('receivables.forecast') }).click();
  await expect(page).toHaveURL(/\/forecast$/);
});

test('a past day shows its holiday and what was withheld', async ({ page, server, t, openApp, capture }) => {
  const company = await createTestCompany(server);
  const occurredAt = '2026-12-24T15:00:00.000Z';
  await company.sendSale({ grossCents: 5000, occurredAt });
  const { providerRef } = await company.sendSale({ grossCents: 12_000, occurredAt });
  await company.settle();
  await company.applyEvent({ type: 'sale.refunded', providerRef });
  const holiday = t('receivables.holidays.christmas');

  await openApp(company.owner, '/receivables?date=2026-12-28');
  await expect(page.getByText(t('receivables.movedByHoliday', { holiday }))).toHaveCount(2);
  await expect(page.getByText(t('receivables.day.withheld', { amount: 'R$ 118,81' }))).toBeVisible();
  await capture('receivables-withheld');

  await page.getByRole('button', { name: /\b25\b.*2026$/ }).click();
  await expect(page.getByText(holiday)).toHaveCount(1);
  await capture('receivables-holiday');
});
