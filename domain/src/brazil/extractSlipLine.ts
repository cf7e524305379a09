import type { ParseResult } from '../parseResult';
import { parseSlipLine, type ParsedSlip } from './parseSlipLine';
import { getSlipLineLength } from './slipLayout';

const MAX_TEXT_LENGTH = 20_000;
// Digits, the letters that OCR returns for 0 and 1, and separators.
const NUMERIC_SEQUENCE = /[\dOoIl\s.,\u2010-\u2015-]+/g;
const DIGIT_GROUP = /\d+/g;

/**
 * Returns the first valid 47- or 48-digit line in OCR text. It ignores 44-digit numbers: an invoice key or a cropped
 * line has that length and passes a barcode's single check digit about once in ten.
 */
export function extractSlipLine(recognizedText: string, referenceDate: string): ParseResult<ParsedSlip> {
  const sequences = recognizedText.slice(0, MAX_TEXT_LENGTH).match(NUMERIC_SEQUENCE) ?? [];
  const candidateLines = sequences.flatMap(listCandidateLines);

  for (const line of candidateLines) {
    const result = parseSlipLine(line, referenceDate);
    if (result.success) return result;
  }
  return { success: false, error: candidateLines.length > 0 ? 'invalidSlipLine' : 'invalidSlipLength' };
}

/** Candidates consist of whole digit groups: lines contain many zeros, so arbitrary offsets give false positives. */
function listCandidateLines(sequence: string): string[] {
  const groups: string[] = sequence.replace(/[Oo]/g, '0').replace(/[Il]/g, '1').match(DIGIT_GROUP) ?? [];

  return groups.flatMap((firstGroup, startIndex) => {
    const lineLength = getSlipLineLength(firstGroup);
    let digits = '';
    for (const group of groups.slice(startIndex, startIndex + lineLength)) {
      digits += group;
      if (digits.length === lineLength) return [digits];
    }
    return [];
  });
}
