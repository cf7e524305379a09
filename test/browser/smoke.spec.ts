import { createTestCompany } from '../support/TestCompany';
import { expect, test } from './support/fixtures';
import { enterMailedCode, submitCredentials } from './support/signIn';

test('an owner signs in, sees a sale arrive and reads its fee', async ({ page, t, server, openApp }) => {
  const company = await createTestCompany(server);
  await openApp(null);
  await submitCredentials(page, t, company.owner.email, company.owner.password);
  await enterMailedCode(page, t, company.owner.email);
  await expect(page.getByText(t('home.today.live'))).toBeVisible();

  await company.sendSale({ method: 'credit', installments: 3, grossCents: 30_000 });

  await expect(page.getByText('R$ 288,03').first()).toBeVisible();
  await page.getByRole('button', { name: new RegExp(`${t('common.methods.credit')} 3x`) }).click();
  await expect(page.getByRole('heading', { name: t('sales.detail.title') })).toBeVisible();
  await expect(page.getByText(t('sales.fees.feeWithRule', { rule: '3,99%' }))).toBeVisible();
  await expect(page.getByText(/−\s?R\$\s11,97/)).toBeVisible();
});
