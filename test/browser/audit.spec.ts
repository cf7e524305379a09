import { expect, test } from './support/fixtures';

test("pages and filters the bakery's audit log", async ({ page, t, openApp, capture }) => {
  await openApp('owner', '/audit-log');
  await expect(page.getByText(t('audit.actions.apiKey.created', { target: 'Loja virtual' }))).toBeVisible();
  await capture('audit-list');

  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await page.getByText(t('audit.actions.company.submitted')).count()).toBe(1);
  }).toPass({ intervals: [250], timeout: 30_000 });

  await page.getByRole('button', { name: t('audit.filters.action'), exact: true }).click();
  await capture('audit-actions');
  await page.getByRole('radio', { name: t('audit.categories.devices') }).click();
  await expect(page.getByText(t('audit.actions.device.blocked', { target: 'Reserva' }))).toBeVisible();

  await page.getByRole('button', { name: t('audit.filters.person'), exact: true }).click();
  await capture('audit-people');
  await page.getByRole('radio', { name: t('audit.actors.provider') }).click();
  await expect(page.getByText(t('audit.noMatch.title'))).toBeVisible();
  await capture('audit-no-match');
});
