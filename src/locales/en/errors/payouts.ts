import type { payoutsErrors as ptBR } from '@/locales/pt-BR/errors/payouts';

export const payoutsErrors: typeof ptBR = {
  withdrawalBelowMinimum: 'The minimum withdrawal is R$ 1,00.',
  insufficientBalance: 'Amount exceeds available balance',
  dailyWithdrawalLimit:
    "Your company has made today's 5 withdrawals. You can withdraw again after midnight, Brasília time.",
  unknownPixKey: "We couldn't find this PIX key. Check it with the recipient.",
  billNotFound: "We couldn't find this slip. Check the numbers or ask the issuer for a new one.",
  billExpired: 'This slip has expired and can no longer be paid. Ask the issuer for a new one.',
  billAlreadyPaid: "This slip is already paid or has a payment in progress. You don't need to pay it again.",
  billAmountChanged: "This slip's amount has changed. Nothing was paid: check the new amount and confirm again.",
  billAmountRequired: 'This slip has no amount. Enter how much you want to pay.',
  saleNotRefundable: "This sale can't be refunded. Only approved card and PIX sales can.",
  refundWindowClosed: 'The 90 days to refund this sale are over. Arrange the repayment with the customer.',
};
