import { buildBankSlipBarcode, getSlipLine } from '@vintem/domain';
import type { Random } from './random';

/** A well-formed slip of a bank that does not exist, so that no real one could be paid by it. */
export function buildBillLine(
  random: Random,
  bill: { amountCents: number; dueDate: string },
): { line: string; barcode: string } {
  const barcode = buildBankSlipBarcode({ bankCode: '999', ...bill, freeField: random.getDigits(25) });
  return { line: getSlipLine(barcode), barcode };
}
