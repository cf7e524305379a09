import { createTestCompany } from '../support/TestCompany';
import { expect, test } from './support/fixtures';

const LONG_NAME =
  'Confeitaria e Panificadora Nossa Senhora da Conceição Aparecida do Alto da Boa Vista e Arredores de São José dos Pinhais';

test("shows the bakery's team", async ({ page, t, openApp, capture }) => {
  await openApp('owner', '/members');
  await expect(page.getByText('dora@aurora.example')).toBeVisible();
  await capture('members-list');

  await page.getByRole('button', { name: t('common.roles.owner') }).click();
  await expect(page.getByText(t('members.detail.lastOwner'))).toBeVisible();
  await capture('members-last-owner');
  await page.getByRole('button', { name: t('common.actions.back') }).click();

  await page.getByRole('button', { name: t('common.roles.manager') }).click();
  await expect(page.getByRole('checkbox', { name: 'Jardins' })).toBeChecked();
  await capture('members-detail');
});

test('invites, resends, revokes, changes and removes', async ({ page, t, server, openApp, capture, viewport }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const company = await createTestCompany(server, { unitNames: ['Centro', LONG_NAME] });
  const email = `maria.aparecida.${company.id.slice(0, 8)}@example.com`;
  await openApp(company.owner, '/members');
  await expect(page.getByText(t('members.alone.title'))).toBeVisible();
  await capture('members-empty');

  await getButton(t('members.invite.title')).click();
  await page.getByLabel(t('members.invite.email'), { exact: true }).fill(` ${email.toUpperCase()}`);
  await capture('members-invite');
  await page.setViewportSize({ width: 320, height: 640 });
  await getButton(t('members.invite.submit')).click();
  await expect(page.getByText(t('errors.unitsRequired'))).toBeInViewport();
  if (viewport) await page.setViewportSize(viewport);
  await page.getByRole('checkbox', { name: 'Centro' }).click();
  await getButton(t('members.invite.submit')).click();

  await page.getByRole('button', { name: email }).click();
  await capture('members-invitation');
  await getButton(t('members.invitations.resend')).click();
  await expect(page.getByText(t('members.invitations.resent', { days: 7 }))).toBeVisible();
  const manager = await company.addMember('manager', company.unitIds, { name: LONG_NAME });
  await expect(page.getByText(LONG_NAME, { exact: true })).toBeVisible();
  await expect(page.getByText(manager.email)).toHaveCount(0);
  await capture('members-long-names');
  await page.getByRole('button', { name: email }).click();
  await getButton(t('members.invitations.revoke')).click();
  await getButton(t('members.invitations.revokeConfirm')).click();
  await expect(page.getByText(email)).toHaveCount(0);

  await page.getByRole('button', { name: t('common.roles.manager') }).click();
  await page.getByRole('radio', { name: t('members.roleDescriptions.owner') }).click();
  await capture('members-grant-owner');
  await page.getByRole('radio', { name: t('members.roleDescriptions.operator') }).click();
  await page.getByRole('checkbox', { name: LONG_NAME }).click();
  await getButton(t('members.detail.save')).click();
  await page.getByRole('button', { name: `${t('common.roles.operator')} · Centro` }).click();
  expect(await company.get('members', manager.id)).toMatchObject({ role: 'operator', unitIds: [company.unitId] });

  await getButton(t('members.remove.action')).click();
  await getButton(t('members.remove.confirm')).click();
  await expect(page.getByText(t('members.alone.title'))).toBeVisible();
});
