import type { ParseResult } from '../parseResult';

const CURRENCY_PREFIX = /^R?\$\s*/i;
// 1234 or 1.234, then an optional comma and up to two decimals.
const DECIMAL_COMMA_AMOUNT = /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/;
// 1234.56: a dot is a decimal separator only before at most two digits.
const DECIMAL_POINT_AMOUNT = /^(\d*)\.(\d{0,2})$/;

/** Parses a typed or pasted amount in reais. Zero is valid: minimums and maximums belong to the caller. */
export function parseAmountCents(input: string): ParseResult<number> {
  const text = input.trim().replace(CURRENCY_PREFIX, '');
  const match = DECIMAL_COMMA_AMOUNT.exec(text) ?? DECIMAL_POINT_AMOUNT.exec(text);
  if (!match || !/\d/.test(text)) return { success: false, error: 'invalidAmount' };

  const [, integerPart = '', fractionPart = ''] = match;
  const cents = Number(integerPart.replace(/\./g, '') + fractionPart.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? { success: true, data: cents } : { success: false, error: 'invalidAmount' };
}
