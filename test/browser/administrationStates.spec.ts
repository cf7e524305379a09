import { PORTS } from '../../dev/stack/settings';
import { createTestCompany } from '../support/TestCompany';
import { expect, test } from './support/fixtures';

test('replaces the actions of a suspended company with the reason', async ({ page, t, server, openApp, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name });
  const company = await createTestCompany(server);
  await company.addDevice();
  await company.applyEvent({ type: 'merchant.suspended', reason: 'Movimentação fora do padrão em análise.' });
  await openApp(company.owner, '/more');
  await expect(page.getByText(t('settings.company.statuses.suspended'))).toBeVisible();
  await capture('more-suspended');

  for (const feature of ['devices', 'members'] as const) {
    await getButton(t(`${feature}.title`)).click();
    await expect(page.getByText(t(`${feature}.count`, { count: 1 }), { exact: true })).toBeVisible();
    await expect(getButton(t('shell.companyStatus.suspended'))).toBeVisible();
    await capture(`${feature}-suspended`);
    await getButton(t('common.actions.back')).click();
  }
});

test('shows the loading, error and offline states', async ({ page, t, server, openApp, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const isFunctionsUrl = (url: URL) => url.port === String(PORTS.functions);
  const company = await createTestCompany(server);
  await openApp(company.owner, '/settings');
  await getButton(t('settings.company.title')).click();

  await test.step('a callable is slow, and then fails', async () => {
    const { promise: failure, resolve: failRequests } = Promise.withResolvers<void>();
    await page.route(isFunctionsUrl, async (route) => {
      await failure;
      await route.fulfill({ status: 500, json: { error: { status: 'INTERNAL', message: 'Simulated failure' } } });
    });
    await getButton(t('account.closeCompany.title')).click();
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
    await capture('account-close-company-loading');

    failRequests();
    await expect(page.getByText(t('common.errorState.title'))).toBeVisible();
    await capture('account-close-company-error');

    await page.unroute(isFunctionsUrl);
    await getButton(t('common.actions.retry')).click();
    await expect(page.getByText(t('account.closeCompany.message'))).toBeVisible();
  });

  await test.step('the network is down', async () => {
    await getButton(t('common.actions.back')).click();
    await getButton(t('common.actions.back')).click();
    await page.getByRole('button', { name: t('settings.units.title') }).click();
    await page.context().setOffline(true);
    await expect(getButton(t('common.offline'))).toBeDisabled();
    await capture('settings-units-offline');

    await getButton(t('common.actions.back')).click();
    await getButton(t('audit.title')).click();
    await expect(page.getByText(t('shell.offline.nothingStoredTitle'))).toBeVisible();
    await capture('audit-offline');
  });
});
