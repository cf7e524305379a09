import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { parseSlipLine, type Sale } from '@vintem/domain';
import { createEndToEndId } from '../fakeProvider/FakeMerchant';
import { createTestCompany, type TestCompany } from '../support/TestCompany';
import { decodeBarcodes } from './support/barcodes';
import { expect, test } from './support/fixtures';
import { printDocument, readSharedDocument } from './support/sharedDocuments';

const PIXELS_PER_MM = 96 / 25.4;
const LONG_NAME = 'Comércio de Pães, Doces e Salgados Nossa Senhora Aparecida '.repeat(2).trim();

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

async function pressKeys(page: Page, keys: string[]) {
  for (const key of keys) await getButton(page, key).click();
}

async function getOnlySale(company: TestCompany): Promise<Sale> {
  const sales = await company.list('sales');
  expect(sales).toHaveLength(1);
  return sales[0];
}

function payCharge(company: TestCompany, { providerRef, grossCents }: Sale) {
  return company.applyEvent({
    type: 'charge.paid',
    providerRef,
    paidCents: grossCents,
    endToEndId: createEndToEndId(),
  });
}

test('a PIX charge has a scannable QR code, and a receipt once paid', async ({
  page,
  server,
  t,
  locale,
  openApp,
  capture,
}) => {
  const company = await createTestCompany(server, { unitNames: ['Centro', 'Jardins'] });
  await openApp(company.owner, '/charges/new');
  await expect(page.getByText(t('charges.new.question'))).toBeVisible();
  await capture('charges-new-empty');

  await pressKeys(page, ['5', '0', '00']);
  await expect(page.getByText('R$ 49,50')).toBeVisible();
  await capture('charges-new');
  await page.getByLabel(t('charges.new.description')).fill('Bolo de <b>cenoura</b>');
  await getButton(page, `${t('common.unit')}: Centro`).click();
  await page.getByRole('radio', { name: 'Jardins' }).click();
  await getButton(page, t('charges.new.createPix')).click();

  const qrCode = page.getByRole('img', { name: t('charges.pix.qrCode') });
  await expect(qrCode).toBeVisible();
  await capture('charges-pix');
  const sale = await getOnlySale(company);
  expect(sale.unitId).toBe(company.unitIds[1]);
  await page.emulateMedia({ colorScheme: 'dark' });
  expect(await decodeBarcodes(await qrCode.screenshot(), 'QRCode')).toEqual([sale.charge?.code]);
  expect(await readSharedDocument(getButton(page, t('charges.pix.share')))).toBe(sale.charge?.code);

  await payCharge(company, sale);
  await expect(page.getByText(t('charges.paid.pix'))).toBeVisible();
  await capture('charges-paid');

  await getButton(page, t('receipts.issue')).click();
  await capture('receipts-format');
  const html = await readSharedDocument(getButton(page, t('receipts.formats.pdf')));
  const receipt = await printDocument(page, html, `screenshots/${locale}/receipts-sale`);
  await expect(receipt.getByText('Bolo de <b>cenoura</b>')).toBeVisible();
  await expect(receipt.getByText(/R\$/)).toHaveText(['R$ 50,00']);
});

test('a slip prints with a scannable barcode of 103 by 13 mm', async ({
  page,
  server,
  t,
  locale,
  openApp,
  capture,
}) => {
  const company = await createTestCompany(server, { unitNames: [LONG_NAME, 'Jardins'] });
  await openApp(company.owner, '/charges/new');
  await page.getByRole('tab', { name: t('common.methods.slip') }).click();
  await pressKeys(page, ['1', '00', '00', '00', '0', '1']);
  await expect(page.getByText(t('errors.amountAboveLimit'))).toBeVisible();
  await capture('charges-new-above-limit');
  await pressKeys(page, [t('common.field.deleteDigit'), '0']);
  await page.getByLabel(t('charges.new.description')).fill(`<i>Encomenda</i> ${LONG_NAME}`);
  await getButton(page, t('common.actions.continue')).click();

  await page.getByLabel(t('charges.slipForm.name')).fill(LONG_NAME);
  await page.getByLabel(t('charges.slipForm.taxId')).fill('12abc34501de36');
  await getButton(page, t('charges.new.createSlip')).click();
  await expect(page.getByText(t('errors.invalidCnpj'))).toBeVisible();
  await capture('charges-slip-form-errors');
  await page.getByLabel(t('charges.slipForm.taxId')).fill('12abc34501de35');
  await page.getByLabel(t('charges.slipForm.postalCode')).fill('01310100');
  await page.getByLabel(t('charges.slipForm.address')).fill('Av. Paulista, 1000, Bela Vista');
  await page.getByLabel(t('charges.slipForm.city')).fill('São Paulo');
  await page.getByLabel(t('charges.slipForm.state'), { exact: true }).fill('sp');
  await capture('charges-slip-form');
  await getButton(page, t('charges.new.createSlip')).click();

  await expect(getButton(page, t('charges.slip.sharePdf'))).toBeVisible();
  await capture('charges-slip');
  const sale = await getOnlySale(company);
  const html = await readSharedDocument(getButton(page, t('charges.slip.sharePdf')));
  const slip = await printDocument(page, html, `screenshots/${locale}/charges-slip`);
  await expect(slip.getByText('<i>Encomenda</i>')).toBeVisible();
  const box = await slip.getByRole('img', { name: t('charges.slipPdf.barcode') }).boundingBox();
  expect(box?.width).toBeCloseTo(103 * PIXELS_PER_MM, 0);
  expect(box?.height).toBeCloseTo(13 * PIXELS_PER_MM, 0);
  const barcodes = await decodeBarcodes(await slip.screenshot(), 'ITF');
  expect(barcodes.map((barcode) => parseSlipLine(barcode, sale.saoPauloDate))).toMatchObject([
    { data: { line: sale.charge?.code, amountCents: 100_000_000 } },
  ]);
});

test('an operator gets a late code, cancels the charge and charges again', async ({
  page,
  context,
  server,
  t,
  openApp,
  capture,
}) => {
  const company = await createTestCompany(server);
  const operator = await company.addMember('operator');
  await server.provider.queueBehavior(company.id, 'charge', { fault: 'dropRequest' });
  const { saleId } = await operator.call('createCharge', {
    method: 'pix',
    idempotencyKey: randomUUID(),
    unitId: company.unitId,
    amountCents: 2790,
    description: 'Café da manhã',
  });
  await openApp(operator, `/charges/${saleId}`);
  await expect(page.getByText(t('charges.unissued.title'))).toBeVisible();
  await capture('charges-unissued');

  await getButton(page, t('charges.unissued.action')).click();
  await expect(page.getByRole('img', { name: t('charges.pix.qrCode') })).toBeVisible();
  await getButton(page, t('charges.cancel.action')).click();
  await capture('charges-cancel');
  await getButton(page, t('charges.cancel.confirm')).click();
  await expect(page.getByText(t('charges.expired.canceled'))).toBeVisible();
  await capture('charges-canceled');

  await getButton(page, t('sales.actions.chargeAgain')).click();
  await expect(page.getByLabel(t('charges.new.description'))).toHaveValue('Café da manhã');
  await context.setOffline(true);
  await expect(getButton(page, t('common.offline'))).toBeDisabled();
  await capture('charges-new-offline');
  await context.setOffline(false);

  await company.applyEvent({ type: 'merchant.suspended', reason: 'Documentação vencida' });
  await expect(page.getByText('Documentação vencida').last()).toBeVisible();
  await capture('charges-new-suspended');
});

test('a PIX charge expires on screen before the expiry job runs', async ({ page, server, t, openApp, capture }) => {
  const company = await createTestCompany(server);
  const request = { method: 'pix', idempotencyKey: randomUUID(), unitId: company.unitId, amountCents: 5000 } as const;
  const { saleId } = await company.owner.call('createCharge', request);
  const expiresAtMs = Date.parse((await getOnlySale(company)).charge?.expiresAt ?? '');
  await openApp(company.owner, `/charges/${saleId}`);
  await expect(page.getByRole('img', { name: t('charges.pix.qrCode') })).toBeVisible();

  await page.clock.setFixedTime(expiresAtMs - 1000);
  await expect(page.getByText(t('charges.pix.countdown', { time: '00:01' }))).toBeVisible();
  await page.clock.setFixedTime(expiresAtMs);

  await expect(page.getByText(t('charges.expired.timedOut'))).toBeVisible();
  await capture('charges-expired');
  expect((await getOnlySale(company)).status).toBe('pending');
});
