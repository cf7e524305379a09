const MINUS_SIGN = '\u2212';
const THOUSANDS_BOUNDARY = /\B(?=(?:\d{3})+$)/g;

/** Formats the absolute value: 123456 and -123456 both give "1.234,56". */
export function formatDecimalCents(cents: number): string {
  const digits = Math.abs(cents).toFixed(0).padStart(3, '0');
  return `${digits.slice(0, -2).replace(THOUSANDS_BOUNDARY, '.')},${digits.slice(-2)}`;
}

/** 123456 gives "R$ 1.234,56" and -1197 gives "− R$ 11,97", in every language. */
export function formatCents(cents: number): string {
  const amount = `R$ ${formatDecimalCents(cents)}`;
  return cents < 0 ? `${MINUS_SIGN} ${amount}` : amount;
}

/** 399 gives "3,99%". */
export function formatRateBp(rateBp: number): string {
  return `${formatDecimalCents(rateBp)}%`;
}
