import { buildBill } from '../support/buildBill';
import { createTestCompany } from '../support/TestCompany';
import { expect, test } from './support/fixtures';

const LONG_NAME = 'Distribuidora de Farinhas, Fermentos e Embalagens do Sul SA '.repeat(2).trim();

test('a bill is typed, refused, scanned and paid', async ({ page, server, t, openApp, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name }).last();
  const company = await createTestCompany(server, { unitNames: ['Centro', 'Jardins'] });
  await company.fund(2_024_073);
  const { barcode } = buildBill({ amountCents: 134_800 });
  await server.provider.setBill(company.id, barcode, { amountCents: 137_631 });
  await openApp(company.owner, '/bills/pay');
  const lineInput = page.getByRole('textbox', { name: t('bills.line.label') });
  await expect(lineInput).toBeVisible();
  await capture('bills-line');

  const { line: expiredLine } = buildBill({ dueInDays: -10 });
  const digits = expiredLine.replace(/\D/g, '');
  await lineInput.pressSequentially(digits.slice(0, 44));
  await getButton(t('common.actions.continue')).click();
  await expect(page.getByText(t('errors.invalidSlipLength'))).toBeVisible();
  await capture('bills-invalid');
  await lineInput.pressSequentially(digits.slice(44));
  await expect(lineInput).toHaveValue(expiredLine);
  await getButton(t('common.actions.continue')).click();
  await expect(page.getByText(t('errors.billExpired'))).toBeVisible();
  await capture('bills-expired');

  await getButton(t('bills.refusals.changeLine')).click();
  await getButton(t('bills.scan.open')).click();
  await getButton(t('bills.scan.torchOn')).click();
  await capture('bills-scan');
  await page.evaluate((text) => localStorage.setItem('preview.scannedText', text), barcode);
  await expect(page.getByText(t('bills.review.interest'))).toBeVisible();
  await capture('bills-review');

  await getButton(t('withdrawals.payout.confirmWith.biometrics')).click();
  await expect(page.getByText(t('withdrawals.payout.results.bill.success'))).toBeVisible();
  await capture('bills-paid');
  await getButton(t('bills.list.openHistory')).click();
  await expect(getButton('Moinho Sul Ltda')).toBeVisible();
  await capture('bills-history');
  expect(await company.verifyLedger()).toEqual([]);
});

test('saved bills are listed by due date and opened', async ({ page, server, t, openApp, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name }).last();
  const company = await createTestCompany(server);
  await openApp(company.owner, '/bills');
  await expect(page.getByText(t('bills.list.saved.emptyTitle'))).toBeVisible();
  await capture('bills-empty');

  for (const [payee, amountCents, dueInDays] of [
    ['Luz Paulista S.A.', 84_210, 0],
    [LONG_NAME, 100_000_000, 1],
    ['Cartão Empresarial', null, 9],
  ] as const) {
    const { barcode } = buildBill({ amountCents, dueInDays });
    await server.provider.setBill(company.id, barcode, { payee });
    await company.owner.call('saveBill', { unitId: company.unitId, line: barcode });
  }
  await expect(getButton('Cartão Empresarial')).toBeVisible();
  await capture('bills-saved');

  await getButton(LONG_NAME).click();
  await capture('bills-saved-bill');
  await getButton(t('bills.savedBill.pay')).click();
  await expect(page.getByText(t('errors.insufficientBalance'))).toBeVisible();
  await capture('bills-refused');

  await getButton(t('common.actions.back')).click();
  await getButton('Cartão Empresarial').click();
  await getButton(t('bills.savedBill.pay')).click();
  await page.getByRole('textbox', { name: t('bills.review.amount') }).fill('250');
  await capture('bills-amount');

  await page.evaluate(() => localStorage.setItem('preview.cameraPermission', 'denied'));
  await getButton(t('common.actions.back')).click();
  await getButton(t('bills.list.newBill')).click();
  await getButton(t('bills.scan.open')).click();
  await expect(page.getByText(t('bills.scan.deniedTitle'))).toBeVisible();
  await capture('bills-camera-denied');
});
