import { getInboxCode } from '../support/inbox';
import { createTestCompany } from '../support/TestCompany';
import { expect, test } from './support/fixtures';

const LONG_NAME =
  'Padaria, Confeitaria e Empório Nossa Senhora Aparecida dos Campos de Piratininga e Região Metropolitana de São Paulo';

test('shows More, Settings and the fees to an owner', async ({ page, t, openApp, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  await openApp('owner', '/more');
  await expect(getButton(t('fees.title'))).toBeVisible();
  await capture('more-owner');

  await getButton(t('settings.title')).click();
  await expect(getButton(t('integrations.apiKeys.title'))).toBeVisible();
  await capture('settings-owner');
  await page.getByRole('button', { name: t('settings.language.title') }).click();
  await capture('settings-language');
  await getButton(t('common.actions.close')).click();

  await getButton(t('settings.feeTable')).click();
  await expect(page.getByText('10,99%')).toBeVisible();
  await capture('fees-table');

  await page.getByRole('tab', { name: t('fees.tabs.simulator') }).click();
  await getButton(t('fees.simulator.amountKinds.net')).click();
  await page.getByRole('textbox').fill('300');
  await getButton('3x').click();
  await expect(page.getByLabel('R$ 312,47')).toBeVisible();
  await capture('fees-simulator');

  await getButton(t('fees.simulator.amountKinds.gross')).click();
  await page.getByRole('textbox').fill('1.000.000,00');
  await expect(page.getByLabel('R$ 960.100,00')).toBeVisible();
  await capture('fees-simulator-limit');
});

test('shows an operator only what the role may open', async ({ page, t, openApp, capture }) => {
  await openApp('operator', '/more');
  await expect(page.getByRole('button', { name: t('settings.title') })).toBeVisible();
  await expect(page.getByText(t('fees.title'))).toBeHidden();
  await capture('more-operator');
});

test('edits the company, its units and its PIX key', async ({ page, server, t, openApp, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const company = await createTestCompany(server, { unitNames: ['Centro', 'Jardins', LONG_NAME] });
  await company.addDevice();
  await openApp(company.owner, '/settings');

  await page.getByRole('button', { name: t('settings.units.title') }).click();
  await page.getByRole('button', { name: 'Jardins' }).click();
  await capture('settings-unit-edit');
  await getButton(t('settings.units.archive')).click();
  await getButton(t('settings.units.archiveConfirm')).click();
  await expect(getButton(t('settings.units.restore'))).toBeVisible();
  await capture('settings-units');
  await getButton(t('common.actions.back')).click();

  await getButton(t('settings.company.title')).click();
  await expect(getButton(t('account.closeCompany.title'))).toBeVisible();
  await capture('settings-company');
  await page.getByRole('button', { name: t('settings.pixKey.label') }).click();
  await page.getByRole('textbox').fill('caixa@aurora.example');
  await capture('settings-pix-key');
  await getButton(t('common.actions.continue')).click();
  await expect(page.getByText('Moinho Sul Ltda')).toBeVisible();
  await capture('settings-pix-key-confirmation');
  await getButton(t('settings.changePixKey.confirm')).click();
  await expect(page.getByLabel(t('shell.code.label'))).toBeAttached();
  await page.getByLabel(t('shell.code.label')).fill(await getInboxCode(company.owner.email));

  await expect(page.getByRole('button', { name: 'ca•••••@aurora.example' })).toBeVisible();
});

test('switches to a company that has no fees yet', async ({ page, server, t, openApp, capture }) => {
  const { owner } = await createTestCompany(server);
  await createTestCompany(server, { owner, tradeName: LONG_NAME.slice(0, 115), status: 'pending' });
  const inviter = await createTestCompany(server, { tradeName: 'Café do Largo' });
  await inviter.owner.call('inviteMember', { email: owner.email, role: 'manager', unitIds: inviter.unitIds });
  await openApp(owner, '/companies');
  await page.getByRole('button', { name: t('common.actions.close') }).click();

  const otherCompanyRow = page.getByRole('button', { name: 'Nossa Senhora' });
  await expect(otherCompanyRow).toBeVisible();
  await capture('settings-companies');
  await otherCompanyRow.click();
  await expect(page.getByText(t('shell.companyStatus.pending'))).toBeVisible();

  await page.getByRole('tab', { name: t('shell.tabs.More') }).click();
  await page.getByRole('button', { name: t('fees.title') }).click();
  await expect(page.getByText(t('fees.empty.title'))).toBeVisible();
  await capture('fees-empty');
});
