import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createTestCompany } from '../support/TestCompany';
import { createTestUser } from '../support/TestUser';
import { expect, test } from './support/fixtures';

const LONG_NAME = 'Maria Aparecida dos Santos de Albuquerque e Vasconcelos '.repeat(3).slice(0, 110);

/** Hides the page, and shows it again with the clock 5 minutes ahead. */
function returnAfterFiveMinutes(page: Page): Promise<void> {
  return page.evaluate(() => {
    const setVisibility = (value: string) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    };
    const getNow = Date.now;
    setVisibility('hidden');
    Date.now = () => getNow() + 300_000;
    setVisibility('visible');
  });
}

test('a user edits their account, and deletes it', async ({ page, t, server, openApp, capture }) => {
  const user = await createTestUser(server);
  const getButton = (name: string) => page.getByRole('button', { name });
  await openApp(user, '/account');
  await expect(page.getByText(user.email)).toBeVisible();
  await capture('account-overview');

  await getButton(t('account.profile.editName')).click();
  await page.getByRole('textbox', { name: t('auth.register.name') }).fill(LONG_NAME);
  await capture('account-edit-name');
  await getButton(t('common.actions.save')).click();
  await expect(page.getByText(t('account.profile.nameSaved'))).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();

  const download = page.waitForEvent('download');
  await getButton(t('account.data.export')).click();
  expect((await download).suggestedFilename()).toMatch(/^vintem-.+\.json$/);

  await page.context().setOffline(true);
  await expect(getButton(t('account.data.export'))).toBeDisabled();
  await capture('account-offline');
  await page.context().setOffline(false);

  await getButton(t('account.signOutEverywhere.title')).click();
  await capture('account-sign-out-everywhere');
  await getButton(t('common.actions.close')).click();

  await getButton(t('account.changePassword.title')).click();
  const currentPasswordField = page.getByRole('textbox', { name: t('account.changePassword.currentPassword') });
  await currentPasswordField.fill('not-the-password');
  await page.getByRole('textbox', { name: t('auth.newPassword') }).fill('a-brand-new-password');
  await getButton(t('account.changePassword.submit')).click();
  await expect(page.getByText(t('errors.wrongPassword'))).toBeVisible();
  await capture('account-change-password');
  await currentPasswordField.fill(user.password);
  await getButton(t('account.changePassword.submit')).click();
  await expect(page.getByText(t('auth.passwordChanged'))).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();

  await getButton(t('account.deleteAccount.title')).click();
  await expect(page.getByText(t('account.deleteAccount.heading'))).toBeVisible();
  await capture('account-delete');
  await getButton(t('account.deleteAccount.title')).click();
  await page.getByRole('textbox', { name: t('auth.password') }).fill('a-brand-new-password');
  await capture('account-delete-confirmation');
  await getButton(t('account.deleteAccount.confirm')).click();
  await expect(page.getByText(t('account.deleteAccount.done'))).toBeVisible();
});

test('a sole owner is told what to resolve', async ({ page, t, server, openApp, capture }) => {
  const company = await createTestCompany(server);
  const { owner, unitId } = company;
  await company.fund(100_000_000);
  await company.sendSale({ method: 'transfer', grossCents: 100_000_000 });
  await owner.call('createCharge', { idempotencyKey: randomUUID(), method: 'pix', amountCents: 5_000, unitId });
  await createTestCompany(server, { owner, tradeName: LONG_NAME });

  await openApp(owner, '/account/delete');
  await expect(page.getByText(t('account.deleteAccount.blockedMessage', { count: 2 }))).toBeVisible();
  await capture('account-delete-blocked');

  await page.getByRole('button', { name: t('account.closeCompany.title') }).click();
  await expect(page.getByText(t('account.closeCompany.blockedMessage'))).toBeVisible();
  await expect(page.getByRole('button', { name: t('account.closeCompany.title') })).toBeDisabled();
  await capture('account-close-company');
});

test('the lock covers an open sheet, which returns as it was', async ({ page, t, server, openApp, capture }) => {
  const { owner } = await createTestCompany(server);
  const nameField = page.getByRole('textbox', { name: t('auth.register.name') });
  const sheet = page.getByRole('dialog');
  await openApp(owner, '/account');
  await page.getByRole('button', { name: t('account.profile.editName') }).click();
  await nameField.fill('Ana Maria');
  await page.evaluate(() => localStorage.setItem('preview.authenticationResult', 'canceled'));

  await returnAfterFiveMinutes(page);
  await expect(sheet.getByRole('button', { name: t('account.lock.unlockWith.biometrics') })).toBeEnabled();
  await expect(nameField).toHaveCount(0);
  await capture('lock-biometrics');

  await sheet.getByRole('button', { name: t('account.lock.usePassword') }).click();
  const passwordField = sheet.getByRole('textbox', { name: t('auth.password') });
  await passwordField.fill('not-the-password');
  await passwordField.press('Enter');
  await expect(sheet.getByText(t('errors.wrongPassword'))).toBeVisible();
  await capture('lock-password');

  await passwordField.fill(owner.password);
  await passwordField.press('Enter');
  await expect(nameField).toHaveValue('Ana Maria');
});
