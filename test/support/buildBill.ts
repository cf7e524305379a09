import { randomInt } from 'node:crypto';
import { addCalendarDays, buildBankSlipBarcode, formatSlipLine, getSaoPauloDate, getSlipLine } from '@vintem/domain';

/** A new bank slip, for tests that run on the real clock. `line` has its mask. */
export function buildBill({
  amountCents = 4_000,
  dueInDays = 5,
}: { amountCents?: number | null; dueInDays?: number } = {}) {
  const dueDate = addCalendarDays(getSaoPauloDate(new Date()), dueInDays);
  const freeField = Array.from({ length: 25 }, () => randomInt(10)).join('');
  const barcode = buildBankSlipBarcode({ bankCode: '999', amountCents, dueDate, freeField });
  return { barcode, line: formatSlipLine(getSlipLine(barcode)) };
}
