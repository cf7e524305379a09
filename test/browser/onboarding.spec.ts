import { generateCnpj } from '@brazilian-utils/brazilian-utils/generate-cnpj';
import { STANDARD_FEE_RULES } from '../fakeProvider/feeTable';
import { createTestCompany } from '../support/TestCompany';
import { createTestUser } from '../support/TestUser';
import { expect, test } from './support/fixtures';

test('registers a company in four steps', async ({ page, server, t, openApp, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  await openApp(await createTestUser(server));

  await getField(t('settings.company.taxId')).fill('12abc34501de36');
  await expect(page.getByText(t('errors.invalidCnpj'))).toBeVisible();
  await capture('onboarding-1-invalid');
  await getButton(t('onboarding.accountMenu')).click();
  await capture('onboarding-account');
  await getButton(t('common.actions.close')).click();
  await getField(t('settings.company.taxId')).fill(generateCnpj());
  await getButton(t('common.actions.continue')).click();

  await getField(t('settings.company.legalName')).fill('Padaria e Confeitaria Aurora Ltda');
  await getField(t('settings.company.tradeName')).fill('Padaria Aurora');
  await capture('onboarding-2-names');
  await getButton(t('common.actions.continue')).click();

  await getButton(t('onboarding.pixKey.useTaxId', { type: 'CNPJ' })).click();
  await capture('onboarding-3-detected');
  await getField(t('settings.pixKey.label')).fill('11900000083');
  await page.getByRole('radio', { name: t('settings.pixKey.types.phone') }).click();
  await capture('onboarding-3-ambiguous');
  await getButton(t('common.actions.continue')).click();

  await expect(getButton(t('onboarding.document.openCamera'))).toBeVisible();
  await capture('onboarding-4-tips');
  await page.evaluate(() => localStorage.setItem('preview.cameraPermission', 'denied'));
  await getButton(t('onboarding.document.openCamera')).click();
  await expect(getButton(t('onboarding.document.openSettings'))).toBeVisible();
  await capture('onboarding-4-denied');
  await getButton(t('onboarding.document.openSettings')).click();
  await getButton(t('onboarding.document.openCamera')).click();
  await expect(page.getByText(t('onboarding.document.cameraTitle'))).toBeVisible();
  await capture('onboarding-4-camera');
  await getButton(t('onboarding.document.capture')).click();
  await expect(getButton(t('onboarding.document.retake'))).toBeVisible();
  await capture('onboarding-4-preview');
  await getButton(t('onboarding.document.submit')).click();

  await page.getByRole('button', { name: t('shell.companyStatus.pending') }).click();
  await expect(page.getByRole('heading', { name: t('onboarding.review.titles.pending') })).toBeVisible();
});

test('follows the review live', async ({ page, server, t, openApp, capture }) => {
  const company = await createTestCompany(server, { status: 'pending' });
  await openApp(company.owner);
  await expect(page.getByRole('heading', { name: t('onboarding.review.titles.pending') })).toBeVisible();
  await capture('onboarding-review-pending');

  await company.applyEvent({ type: 'merchant.rejected', reason: 'A foto do documento está ilegível.' });
  await expect(page.getByRole('heading', { name: t('onboarding.review.titles.rejected') })).toBeVisible();
  await capture('onboarding-review-rejected');
  await page.getByRole('button', { name: t('onboarding.review.resubmit') }).click();
  await expect(page.getByText(t('onboarding.earlierAnswer'))).toBeVisible();
  await capture('onboarding-resubmission');
  await page.getByRole('button', { name: t('common.actions.back') }).click();

  await company.applyEvent({ type: 'merchant.approved', settlementPlan: 'd1', feeRules: STANDARD_FEE_RULES });
  await expect(page.getByRole('heading', { name: t('onboarding.review.titles.active') })).toBeVisible();
  await capture('onboarding-review-approved');

  await company.applyEvent({ type: 'merchant.suspended', reason: 'Movimentação fora do padrão em análise.' });
  await expect(page.getByRole('heading', { name: t('onboarding.review.titles.suspended') })).toBeVisible();
  await capture('onboarding-review-suspended');
});

test('accepts an invitation', async ({ page, server, t, openApp, capture }) => {
  const company = await createTestCompany(server, { unitNames: ['Centro', 'Jardins'] });
  const user = await createTestUser(server);
  await company.owner.call('inviteMember', { email: user.email, role: 'manager', unitIds: company.unitIds });
  await openApp(user);

  const acceptButton = page.getByRole('button', { name: t('onboarding.invitation.accept') });
  await expect(acceptButton).toBeVisible();
  await capture('onboarding-invitation');
  await acceptButton.click();

  await expect(page.getByText(t('home.today.title'))).toBeVisible();
});
