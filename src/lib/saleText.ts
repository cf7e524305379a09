import type { Sale } from '@vintem/domain';
import type { TFunction } from 'i18next';

/** "Pix" or "Crédito 3x" */
export function formatSaleMethod(
  t: TFunction,
  { method, installments }: Pick<Sale, 'method' | 'installments'>,
): string {
  const name = t(`common.methods.${method}`);
  return installments > 1 ? `${name} ${installments}x` : name;
}

/** "Visa final 4821", or an empty string for a sale with no card. */
export function formatSaleCard(t: TFunction, { cardBrand, cardLast4 }: Pick<Sale, 'cardBrand' | 'cardLast4'>): string {
  return [cardBrand, cardLast4 && t('sales.references.cardLast4', { digits: cardLast4 })].filter(Boolean).join(' ');
}

/** Joins the parts that are present with a middle dot. */
export function joinTextParts(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
