import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getInboxCode } from '../../support/inbox';

export async function submitCredentials(page: Page, t: TFunction, email: string, password: string): Promise<void> {
  await page.getByRole('textbox', { name: t('auth.email') }).fill(email);
  await page.getByRole('textbox', { name: t('auth.password'), exact: true }).fill(password);
  await page.getByRole('button', { name: t('auth.signIn.submit'), exact: true }).click();
}

export async function enterMailedCode(page: Page, t: TFunction, email: string): Promise<void> {
  const codeInput = page.getByRole('textbox', { name: t('shell.code.label') });
  await codeInput.waitFor();
  await codeInput.fill(await getInboxCode(email));
}
