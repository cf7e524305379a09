import { parseAmountCents } from '../money';
import type { Sale } from './documents';

// Terminals print an NSU with leading zeros that people omit.
function getDigitsTerm(digits: string): string {
  return `digits:${digits.replace(/^0+(?=\d)/, '')}`;
}

export function getSaleSearchTerms(sale: Pick<Sale, 'grossCents' | 'nsu' | 'cardLast4'>): string[] {
  const references = [sale.nsu, sale.cardLast4].filter((reference) => reference !== null);
  return [`cents:${sale.grossCents}`, ...references.map(getDigitsTerm)];
}

/** The terms that `input` can mean: "4821" is both R$ 4.821,00 and an NSU or a card's last digits. */
export function parseSaleSearch(input: string): string[] {
  const text = input.trim();
  const amount = parseAmountCents(text);
  return [...(amount.success ? [`cents:${amount.data}`] : []), ...(/^\d+$/.test(text) ? [getDigitsTerm(text)] : [])];
}
