// Converts between a slip's 44-digit barcode and its line. "Collection" (arrecadação) covers utility and tax slips.
import { computeMod10Digit, computeMod11Digit } from './slipCheckDigits';

export const BARCODE_LENGTH = 44;

const BANK_LINE_MASK = '#####.##### #####.###### #####.###### # ##############';
const COLLECTION_LINE_MASK = '###########-# ###########-# ###########-# ###########-#';

export function isCollectionSlip(digits: string): boolean {
  return digits.startsWith('8');
}

/** Returns the length of the line that starts with digits. */
export function getSlipLineLength(digits: string): number {
  return isCollectionSlip(digits) ? 48 : 47;
}

/** Returns the 47 or 48 digits of the line, without separators. */
export function getSlipLine(barcode: string): string {
  if (!/^\d{44}$/.test(barcode)) {
    throw new RangeError(`barcode must be ${BARCODE_LENGTH} digits, received ${barcode.length} characters`);
  }

  if (isCollectionSlip(barcode)) {
    const usesMod10 = ['6', '7'].includes(barcode.charAt(2));
    return barcode.replace(
      /\d{11}/g,
      (field) => field + (usesMod10 ? computeMod10Digit(field) : computeMod11Digit(field, 0)),
    );
  }

  const fields = [barcode.slice(0, 4) + barcode.slice(19, 24), barcode.slice(24, 34), barcode.slice(34)];
  return fields.map((field) => field + computeMod10Digit(field)).join('') + barcode.slice(4, 19);
}

export function getSlipBarcode(line: string): string {
  if (isCollectionSlip(line)) return line.replace(/(\d{11})\d/g, '$1');
  return line.slice(0, 4) + line.slice(32) + line.slice(4, 9) + line.slice(10, 20) + line.slice(21, 31);
}

/** Formats a whole or partial line. It never ends in a separator, so backspace always deletes a digit. */
export function formatSlipLine(lineOrPartial: string): string {
  const digits = lineOrPartial.replace(/\D/g, '');
  const mask = isCollectionSlip(digits) ? COLLECTION_LINE_MASK : BANK_LINE_MASK;

  let digitIndex = 0;
  return mask.replace(/#/g, () => digits.charAt(digitIndex++)).replace(/\D+$/, '');
}
