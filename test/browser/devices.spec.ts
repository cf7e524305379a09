import { createTestCompany } from '../support/TestCompany';
import { expect, test } from './support/fixtures';

const LONG_NAME =
  'Confeitaria e Panificadora Nossa Senhora da Conceição Aparecida do Alto da Boa Vista e Arredores de São José dos Pinhais';

test("lists the bakery's devices and opens a device's sales", async ({ page, t, openApp, capture }) => {
  await openApp('owner', '/devices');
  await expect(page.getByRole('button', { name: /^Reserva/ })).toContainText(t('devices.statuses.blocked'));
  await capture('devices-list');

  await page.getByRole('button', { name: /^Reserva/ }).click();
  await expect(page.getByText(t('devices.detail.blocked'))).toBeVisible();
  await capture('devices-blocked');

  await page.getByRole('button', { name: t('devices.detail.seeSales') }).click();
  await expect(page.getByRole('button', { name: `${t('common.device')}: Reserva` })).toBeVisible();
});

test('adds, renames, moves, blocks and unblocks a device', async ({ page, t, server, openApp, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const company = await createTestCompany(server, { unitNames: ['Centro', LONG_NAME] });
  await openApp(company.owner, '/devices');
  await expect(page.getByText(t('devices.empty.title'))).toBeVisible();
  await capture('devices-empty');

  await company.addDevice({ serial: 'PB0923184', label: 'Caixa 1' });
  await getButton(t('devices.add')).click();
  await page.getByLabel(t('devices.fields.serial')).fill(' pb 0923184');
  await page.getByLabel(t('devices.fields.label'), { exact: true }).fill('Balcão');
  await getButton(t('common.actions.add')).click();
  await expect(page.getByText(t('errors.serialInUse'))).toBeVisible();
  await capture('devices-add');
  await page.getByLabel(t('devices.fields.serial')).fill('pb 0955007');
  await getButton(t('common.actions.add')).click();

  await page.getByRole('button', { name: /^Balcão PB0955007/ }).click();
  await getButton(t('devices.detail.edit')).click();
  await page.getByLabel(t('devices.fields.label'), { exact: true }).fill(LONG_NAME);
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await capture('devices-edit');
  await getButton(t('common.actions.save')).click();
  await expect(page.getByRole('heading', { name: LONG_NAME })).toBeVisible();
  await capture('devices-long-names');

  await getButton(t('devices.block.action')).click();
  await capture('devices-block');
  await getButton(t('devices.block.confirm')).click();
  await getButton(t('devices.unblock.action')).click();
  await expect(getButton(t('devices.block.action'))).toBeVisible();

  await getButton(t('common.actions.back')).click();
  await page.context().setOffline(true);
  await expect(getButton(t('common.offline'))).toBeDisabled();
  await capture('devices-offline');
  expect((await company.list('devices')).find(({ serial }) => serial === 'PB0955007')).toMatchObject({
    label: LONG_NAME,
    unitId: company.unitIds[1],
    status: 'active',
  });
});
