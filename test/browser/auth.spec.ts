import { randomUUID } from 'node:crypto';
import { getInboxCode } from '../support/inbox';
import { createTestUser } from '../support/TestUser';
import { expect, test } from './support/fixtures';
import { enterMailedCode, submitCredentials } from './support/signIn';

function getOtherCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

test('sign-in explains each refusal, and then opens', async ({ page, t, server, openApp, capture }) => {
  const user = await createTestUser(server);
  const submitButton = page.getByRole('button', { name: t('auth.signIn.submit'), exact: true });
  await openApp(null);
  await expect(submitButton).toBeVisible();
  await capture('auth-sign-in');

  await submitCredentials(page, t, 'ana@', '');
  await expect(page.getByText(t('errors.invalidEmail'))).toBeVisible();
  await capture('auth-sign-in-invalid');

  await submitCredentials(page, t, user.email, 'not-the-password');
  await expect(page.getByText(t('errors.invalidCredentials'))).toBeVisible();
  await capture('auth-sign-in-refused');

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: t('common.offline') })).toBeDisabled();
  await capture('auth-sign-in-offline');
  await page.context().setOffline(false);

  await submitCredentials(page, t, user.email, user.password);
  await expect(page.getByText(t('auth.code.title'))).toBeVisible();
  await capture('auth-code');

  await page.getByRole('textbox', { name: t('shell.code.label') }).fill(getOtherCode(await getInboxCode(user.email)));
  await expect(page.getByText(t('errors.invalidCode'))).toBeVisible();
  await capture('auth-code-wrong');

  await enterMailedCode(page, t, user.email);
  await expect(page.getByRole('button', { name: t('onboarding.accountMenu') })).toBeVisible();
});

test('registration checks its fields and links to the notice', async ({ page, t, server, openApp, capture }) => {
  const existingUser = await createTestUser(server);
  const email = `${randomUUID().slice(0, 13)}@example.com`;
  const emailField = page.getByRole('textbox', { name: t('auth.email') });
  const passwordField = page.getByRole('textbox', { name: t('auth.password'), exact: true });
  const continueButton = page.getByRole('button', { name: t('common.actions.continue') });
  await openApp(null, '/register');
  await expect(continueButton).toBeVisible();
  await capture('auth-register');

  await passwordField.fill('too-short');
  await continueButton.click();
  await expect(page.getByText(t('errors.passwordTooShort'))).toBeVisible();
  await capture('auth-register-invalid');

  await page.getByRole('textbox', { name: t('auth.register.name') }).fill('Dora Reis');
  await emailField.fill(existingUser.email);
  await passwordField.fill('a-long-password');
  await continueButton.click();
  await expect(page.getByText(t('errors.emailInUse'))).toBeVisible();
  await capture('auth-register-email-in-use');

  await page.getByRole('button', { name: t('auth.register.privacy') }).click();
  await expect(page.getByText(t('privacy.heading'))).toBeVisible();
  await capture('privacy-notice');
  await page.getByRole('button', { name: t('common.actions.back') }).click();

  await emailField.fill(email);
  await continueButton.click();
  await enterMailedCode(page, t, email);
  await expect(page.getByRole('button', { name: t('onboarding.accountMenu') })).toBeVisible();
});

test('a forgotten password is replaced with the mailed code', async ({ page, t, server, openApp, capture }) => {
  const user = await createTestUser(server);
  const saveButton = page.getByRole('button', { name: t('auth.resetPassword.submit') });
  await openApp(null);
  await page.getByRole('textbox', { name: t('auth.email') }).fill(user.email);
  await page.getByRole('button', { name: t('auth.signIn.forgotPassword') }).click();
  await expect(page.getByRole('textbox', { name: t('auth.email') })).toHaveValue(user.email);
  await capture('auth-forgot-password');

  await page.getByRole('button', { name: t('auth.forgotPassword.submit') }).click();
  await expect(saveButton).toBeVisible();
  await capture('auth-reset-password');

  await page.getByRole('textbox', { name: t('shell.code.label') }).fill(getOtherCode(await getInboxCode(user.email)));
  await page.getByRole('textbox', { name: t('auth.newPassword') }).fill('a-brand-new-password');
  await saveButton.click();
  await expect(page.getByText(t('errors.invalidCode'))).toBeVisible();
  await capture('auth-reset-password-wrong-code');

  await enterMailedCode(page, t, user.email);
  await saveButton.click();
  await expect(page.getByRole('button', { name: t('onboarding.accountMenu') })).toBeVisible();
});
