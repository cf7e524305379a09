import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';

import { SaleReceiptButton } from '@/components/SaleReceiptButton';

import { createTestCompany } from '../support/TestCompany';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';

const { getServer } = setUpAppTests();

async function openReceiptSheet() {
  const company = await createTestCompany(getServer(), { unitNames: ['Centro'] });
  const { saleId } = await company.sendSale({
    method: 'credit',
    installments: 3,
    grossCents: 30_000,
    cardBrand: 'Visa',
    cardLast4: '4821',
    nsu: '004417',
    occurredAt: '2026-12-15T02:30:00.000Z',
  });
  const sale = await company.get('sales', saleId);
  const { platform } = await renderApp({ user: company.owner, content: <SaleReceiptButton sale={sale} /> });
  await pressButton('Issue receipt');
  return { company, saleId, platform };
}

test('shares a text receipt with no fee or net amount', async () => {
  const { company, saleId, platform } = await openReceiptSheet();

  await pressButton('Send as text');

  await waitFor(() => expect(platform.records.sharedTexts).toHaveLength(1));
  expect(platform.records.sharedTexts[0].split('\n')).toEqual([
    'Sale receipt',
    'R$ 300,00',
    'December 14, 2026, 23:30',
    '',
    'Payment method: Credit',
    'Installments: 3x',
    'Card: Visa ending in 4821',
    'Unit: Centro',
    'NSU: 004417',
    `Sale ID: ${saleId}`,
    '',
    'Company: Padaria Aurora',
    'Legal name: Padaria Aurora Ltda',
    `CPF/CNPJ: ${(await company.getCompany()).taxIdDisplay}`,
    '',
    'Issued by Vintém. This is not a tax document.',
  ]);
});

test('records a shared PDF in the audit log', async () => {
  const { company, saleId, platform } = await openReceiptSheet();

  await pressButton('Send as PDF');

  await waitFor(() => expect(platform.records.sharedPdfs).toHaveLength(1));
  expect(await company.list('auditEvents')).toContainEqual(
    expect.objectContaining({ action: 'receipt.shared', target: saleId, userId: company.owner.id }),
  );
});

test('keeps the sheet open with an error when printing fails', async () => {
  const { platform } = await openReceiptSheet();
  jest.spyOn(platform.sharing, 'sharePdf').mockRejectedValue(new Error('No space left on device'));

  await pressButton('Send as PDF');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send as PDF' })).toBeEnabled();
});

test('offers an operator the refund receipt only once the provider confirms the refund', async () => {
  const { provider } = getServer();
  const company = await createTestCompany(getServer());
  const { saleId } = await company.sendSale();
  await provider.queueBehavior(company.id, 'payout', { payoutStatus: 'processing' });
  const { saleRefundId } = await company.owner.call('refundSale', { idempotencyKey: randomUUID(), saleId });
  await renderApp({ user: await company.addMember('operator'), url: `vintem://sales/${saleId}` });
  await screen.findByText(/We are waiting for the bank to confirm/);
  expect(screen.queryByRole('button', { name: 'Issue receipt' })).toBeNull();

  await company.applyEvent(
    await provider.finishPayout(company.id, { kind: 'refund', payoutId: saleRefundId, status: 'paid' }),
  );

  await pressButton('Issue receipt');
  expect(await screen.findByText('Refund receipt')).toBeOnTheScreen();
});
