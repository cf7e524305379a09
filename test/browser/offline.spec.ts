import { PORTS } from '../../dev/stack/settings';
import { createTestCompany } from '../support/TestCompany';
import { expect, test } from './support/fixtures';

const SERVER_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions].map(String);

function isServerUrl(url: URL): boolean {
  return SERVER_PORTS.includes(url.port);
}

test('stored lists stay readable without the server, and resume', async ({ page, t, server, openApp, capture }) => {
  const company = await createTestCompany(server);
  await company.fund(10_000);
  await company.sendSale({ grossCents: 4_290 });
  const getVisibleText = (text: string) => page.getByText(text).filter({ visible: true }).first();
  const offlineBanner = getVisibleText(t('shell.offline.updatedToday', { time: '' }));

  async function readEachTab(isOffline: boolean): Promise<void> {
    for (const tabName of ['Sales', 'Statement', 'Home'] as const) {
      await page.getByRole('tab', { name: t(`shell.tabs.${tabName}`) }).click();
      await expect(getVisibleText('42,90')).toBeVisible();
      await expect(offlineBanner).toBeVisible({ visible: isOffline });
    }
  }

  await openApp(company.owner);
  await readEachTab(false);

  await test.step('the network is down', async () => {
    await page.context().setOffline(true);
    await readEachTab(true);
    await company.sendSale({ grossCents: 1_111 });
    const storedCopies = await page.evaluate(() => localStorage.getItem('storedCopies'));
    await page.context().setOffline(false);
    await expect(getVisibleText('11,11')).toBeVisible();
    await page.waitForFunction((previous) => localStorage.getItem('storedCopies') !== previous, storedCopies);
  });

  await test.step('the app starts with the network up and the server unreachable', async () => {
    await page.route(isServerUrl, (route) => route.abort('connectionrefused'));
    await page.reload();
    await readEachTab(true);
    await capture('offline-server-unreachable');
    await page.getByRole('button', { name: t('home.shortcuts.withdraw'), exact: true }).click();
    await expect(page.getByRole('button', { name: t('common.offline') })).toBeDisabled();
    await page.getByRole('button', { name: t('common.actions.back') }).click();
  });

  await test.step('the server is back', async () => {
    await company.sendSale({ grossCents: 2_222 });
    await page.unroute(isServerUrl);
    await expect(getVisibleText('22,22')).toBeVisible();
    await expect(offlineBanner).toBeHidden();
  });
});
