// brazilian-utils validates slip check digits but does not export the functions that compute them.
import { sumBy } from '../money';

export function computeMod10Digit(digits: string): number {
  const products = listDigitsFromRight(digits).map((digit, index) => (index % 2 === 0 ? digit * 2 : digit));
  const sum = sumBy(products, (product) => (product > 9 ? product - 9 : product));
  return (10 - (sum % 10)) % 10;
}

/** Remainders 0 and 1 give fallbackDigit: 1 on bank slips, 0 on utility and tax slips. */
export function computeMod11Digit(digits: string, fallbackDigit: 0 | 1): number {
  const sum = listDigitsFromRight(digits).reduce((total, digit, index) => total + digit * (2 + (index % 8)), 0);
  const remainder = sum % 11;
  return remainder <= 1 ? fallbackDigit : 11 - remainder;
}

function listDigitsFromRight(digits: string): number[] {
  return Array.from(digits, Number).reverse();
}
