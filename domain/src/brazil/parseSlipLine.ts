import { isValidBoleto } from '@brazilian-utils/brazilian-utils/is-valid-boleto';

import type { ParseResult } from '../parseResult';
import { decodeDueDateFactor, type SlipKind } from './slipDueDate';
import { BARCODE_LENGTH, getSlipBarcode, getSlipLine, getSlipLineLength, isCollectionSlip } from './slipLayout';

type SlipFields = { kind: SlipKind; amountCents: number | null; dueDate: string | null };
export type ParsedSlip = SlipFields & { barcode: string; line: string };

const SEPARATORS = /[\s.-]/g;
// This code identifies the issuer by its ISPB, which occupies the amount field.
const ISPB_BANK_CODE = '988';
// Second barcode digit: municipalities, government agencies and traffic fines.
const TAX_SEGMENTS = ['1', '5', '7'];
// Third barcode digit: with 7 and 9 the value field is a reference quantity, not cents.
const CENTS_VALUE_TYPES = ['6', '8'];

/**
 * Parses a 47- or 48-digit line or a 44-digit barcode. The first 44 digits of a line can be a valid barcode by
 * coincidence, so call this on complete input, not after each keystroke.
 */
export function parseSlipLine(input: string, referenceDate: string): ParseResult<ParsedSlip> {
  const digits = input.replace(SEPARATORS, '');
  if (/\D/.test(digits)) return { success: false, error: 'invalidSlipLine' };

  const line = digits.length === BARCODE_LENGTH ? getSlipLine(digits) : digits;
  if (line.length !== getSlipLineLength(line)) return { success: false, error: 'invalidSlipLength' };
  if (!isValidBoleto(line)) return { success: false, error: 'invalidSlipLine' };

  const barcode = getSlipBarcode(line);
  const fields = isCollectionSlip(barcode) ? readCollectionFields(barcode) : readBankFields(barcode, referenceDate);
  return { success: true, data: { barcode, line, ...fields } };
}

function readBankFields(barcode: string, referenceDate: string): SlipFields {
  return {
    kind: 'bank',
    amountCents: barcode.startsWith(ISPB_BANK_CODE) ? null : readAmountCents(barcode.slice(9, 19)),
    dueDate: decodeDueDateFactor(Number(barcode.slice(5, 9)), referenceDate),
  };
}

function readCollectionFields(barcode: string): SlipFields {
  return {
    kind: TAX_SEGMENTS.includes(barcode.charAt(1)) ? 'tax' : 'utility',
    amountCents: CENTS_VALUE_TYPES.includes(barcode.charAt(2)) ? readAmountCents(barcode.slice(4, 15)) : null,
    dueDate: null,
  };
}

function readAmountCents(field: string): number | null {
  const cents = Number(field);
  return cents === 0 ? null : cents;
}
