import {
  amountCentsSchema,
  extractSlipLine,
  formatSlipLine,
  parseAmountCents,
  parseSlipLine,
  type ParsedSlip,
  type ParseResult,
} from '@vintem/domain';
import { z } from 'zod';

const BARE_BARCODE = /^\d{44}$/;

/**
 * Finds a slip in typed, pasted or scanned text. Only 44 digits with no separator count as a barcode: the mask puts
 * separators in a partial line, whose first 44 digits can be a valid barcode by coincidence.
 */
export function findSlip(text: string, today: string): ParseResult<ParsedSlip> {
  const trimmedText = text.trim();
  return BARE_BARCODE.test(trimmedText) ? parseSlipLine(trimmedText, today) : extractSlipLine(text, today);
}

/** Formats a line as it is typed. A pasted barcode or message becomes the line that it holds. */
export function maskSlipInput(text: string, today: string): string {
  const result = findSlip(text, today);
  return formatSlipLine(result.success ? result.data.line : text);
}

/** For a slip with no amount. Outputs cents. */
export const billAmountSchema = z
  .string()
  .trim()
  .min(1, 'billAmountRequired')
  .transform((text, context) => {
    const result = parseAmountCents(text);
    if (result.success) return result.data;
    context.addIssue(result.error);
    return z.NEVER;
  })
  .pipe(amountCentsSchema);
