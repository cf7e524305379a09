import { assertIntegerInRange } from '../money/assertIntegerInRange';
import { computeMod11Digit } from './slipCheckDigits';
import { encodeDueDateFactor } from './slipDueDate';

type BankSlip = {
  bankCode: string;
  /** null encodes a slip with no due date. */
  dueDate: string | null;
  /** null encodes a slip with no amount. */
  amountCents: number | null;
  freeField: string;
};

const BRL_CURRENCY_CODE = '9';
const MAX_AMOUNT_CENTS = 9_999_999_999;

export function buildBankSlipBarcode({ bankCode, dueDate, amountCents, freeField }: BankSlip): string {
  if (!/^[0-79]\d{2}$/.test(bankCode)) {
    throw new RangeError(`bankCode must be 3 digits and not start with 8, received "${bankCode}"`);
  }
  if (!/^\d{25}$/.test(freeField)) throw new RangeError(`freeField must be 25 digits, received "${freeField}"`);
  const encodedCents = amountCents ?? 0;
  assertIntegerInRange('amountCents', encodedCents, 0, MAX_AMOUNT_CENTS);

  const factor = dueDate === null ? '0000' : String(encodeDueDateFactor(dueDate));
  const prefix = bankCode + BRL_CURRENCY_CODE;
  const suffix = factor + String(encodedCents).padStart(10, '0') + freeField;
  return prefix + computeMod11Digit(prefix + suffix, 1) + suffix;
}
