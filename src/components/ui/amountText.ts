import { formatCents } from '@vintem/domain';

export const HIDDEN_DIGITS = '••••';

const DIGIT_WIDTH_EM = 0.648;

/** Advance widths of Inter SemiBold with tabular figures, for the characters that differ from a digit. */
const CHARACTER_WIDTHS_EM: Record<string, number> = { ' ': 0.27, '.': 0.27, ',': 0.27, '•': 0.52 };

interface AmountText {
  /** The sign and the currency symbol, with a trailing space. */
  prefix: string;
  digits: string;
}

export function buildAmountText(cents: number, hasPlusSign: boolean): AmountText {
  const text = `${hasPlusSign && cents > 0 ? '+ ' : ''}${formatCents(cents)}`;
  const digitsIndex = text.search(/\d/);
  return { prefix: text.slice(0, digitsIndex), digits: text.slice(digitsIndex) };
}

/** Tabular figures make the width a function of the characters, so no measuring pass is needed. */
export function computeTextWidth(text: string, fontSize: number): number {
  return (
    [...text].reduce((width, character) => width + (CHARACTER_WIDTHS_EM[character] ?? DIGIT_WIDTH_EM), 0) * fontSize
  );
}
