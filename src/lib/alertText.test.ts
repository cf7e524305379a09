import { formatCents, type AlertContent, type FeeChange } from '@vintem/domain';
import { expect, test } from 'vitest';

import { buildAlertText } from './alertText';
import { createI18n } from './i18n';

const options = { t: createI18n('en').t, formatAmount: formatCents, today: '2027-01-11' };
const sale = { saleId: 'sale', grossCents: 4290 };
const withdrawal = { withdrawalId: 'withdrawal', amountCents: 50_000 };
const billPayment = { billPaymentId: 'payment', amountCents: 74_215, payee: 'Luz & Cia' };
const savedBill = { kind: 'billDue', savedBillId: 'bill', amountCents: 74_215, payee: 'Luz & Cia' } as const;
const debitChange: FeeChange = {
  method: 'debit',
  installments: 1,
  previous: { rateBp: 149, fixedCents: 0 },
  current: { rateBp: 139, fixedCents: 0 },
};

test.each<[AlertContent, string, string]>([
  [{ kind: 'saleRefused', ...sale, reason: 'deviceBlocked' }, 'Sale of R$ 42,90 refused', 'blocked'],
  [{ kind: 'saleRefunded', ...sale }, 'Sale of R$ 42,90 refunded', 'returned to the customer'],
  [{ kind: 'chargeback', ...sale }, 'Chargeback on a sale of R$ 42,90', 'withheld'],
  [{ kind: 'disputeWon', ...sale }, 'Dispute of R$ 42,90 won', 'the amount is yours'],
  [{ kind: 'refundFailed', ...sale }, 'Refund of R$ 42,90 failed', 'did not get the money back'],
  [{ kind: 'deviceOffline', deviceId: 'device', deviceLabel: 'Caixa 1' }, 'Caixa 1 went offline', 'connected'],
  [{ kind: 'feeChanged', changes: [debitChange] }, 'One fee changed', 'Debit: from 1,49% to 1,39%'],
  [
    { kind: 'withdrawalFailed', ...withdrawal, reason: 'accountClosed' },
    'Withdrawal of R$ 500,00 failed',
    'The destination account is closed. The amount is back',
  ],
  [
    { kind: 'newPixKeyUsed', ...withdrawal, pixKeyDisplay: 'an•••@example.com' },
    'Withdrawal of R$ 500,00 to a new key',
    'an•••@example.com',
  ],
  [{ kind: 'billFailed', ...billPayment, reason: 'returned' }, 'Payment of R$ 742,15 failed', 'Luz & Cia'],
  [{ kind: 'newPayeePaid', ...billPayment }, 'Bill of R$ 742,15 to a new payee', 'Luz & Cia'],
  [{ ...savedBill, dueDate: '2027-01-12' }, 'Luz & Cia is due tomorrow', 'R$ 742,15'],
  [{ ...savedBill, dueDate: '2027-01-10', amountCents: null }, 'Luz & Cia was due yesterday', 'to be entered'],
  [{ kind: 'pixKeyChanged', pixKeyDisplay: 'an•••@example.com' }, "The company's PIX key changed", 'an•••@example.com'],
  [{ kind: 'ownerGranted', email: 'dora@example.com' }, 'Owner access granted', 'dora@example.com'],
])('builds the text of %o', (content, expectedTitle, expectedMessagePart) => {
  expect(buildAlertText(content, options)).toEqual({
    title: expectedTitle,
    message: expect.stringContaining(expectedMessagePart),
  });
});

test('lists two fee changes and counts the rest', () => {
  const addedRule: FeeChange = { ...debitChange, method: 'credit', installments: 3, previous: null };

  expect(buildAlertText({ kind: 'feeChanged', changes: [debitChange, addedRule, debitChange] }, options)).toEqual({
    title: '3 fees changed',
    message: 'Debit: from 1,49% to 1,39%; Credit 3x: now 1,39% and 1 more',
  });
});
