import { PORTS } from '../../dev/stack/settings';
import { createTestCompany } from '../support/TestCompany';
import { expect, test } from './support/fixtures';

function isFirestoreUrl(url: URL): boolean {
  return url.port === String(PORTS.firestore);
}

test('Home and the sales list load, fail and recover', async ({ page, t, server, openApp, capture }) => {
  const company = await createTestCompany(server, { unitNames: ['Centro', 'Jardins'] });
  await company.sendSale({ grossCents: 4_290, unitId: company.unitIds[1] });
  const skeleton = page.getByRole('progressbar').first();
  const retryButton = page.getByRole('button', { name: t('common.actions.retry') }).first();
  await openApp(company.owner);
  await expect(page.getByText(t('home.today.live'))).toBeVisible();

  // New queries are held, and then sent for a collection that the rules close, which fails their listeners.
  const release = Promise.withResolvers<void>();
  await page.route(isFirestoreUrl, async (route) => {
    const postData = route.request().postData();
    if (!postData) return route.continue();
    await release.promise;
    await route.continue({ postData: postData.replace(/%22sales(Summaries)?%22/g, '%22closed%22') });
  });
  await page.getByText(t('common.allUnits')).click();
  await page.getByRole('radio', { name: 'Jardins' }).click();
  await expect(skeleton).toBeVisible();
  await capture('home-loading');
  await page.getByRole('tab', { name: t('shell.tabs.Sales') }).click();
  await expect(skeleton).toBeVisible();
  await capture('sales-loading');

  release.resolve();
  await expect(retryButton).toBeVisible();
  await capture('sales-error');
  await page.getByRole('tab', { name: t('shell.tabs.Home') }).click();
  await expect(retryButton).toBeVisible();
  await capture('home-error');

  await page.unroute(isFirestoreUrl);
  await retryButton.click();
  await expect(page.getByText(t('home.today.live'))).toBeVisible();
});
