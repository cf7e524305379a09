import type { salesErrors as ptBR } from '@/locales/pt-BR/errors/sales';

export const salesErrors: typeof ptBR = {
  feeRuleMissing: 'This payment method is not enabled for your company yet. Choose another one or try again later.',
  amountBelowFee: 'The amount is too low for this payment method. Enter a higher amount.',
  dueDateInPast: 'This date has passed. Choose today or a later day.',
  dueDateTooFar: 'Choose a due date within 1 year of today.',
  invalidPostalCode: 'Enter the 8 digits of the postal code (CEP).',
  invalidState: 'Enter the two-letter state code, such as SP.',
  chargeNotPending: 'This charge was already paid, canceled or has expired. Check its status in Sales.',
};
