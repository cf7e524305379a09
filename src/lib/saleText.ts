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

/** Joins the parts that are present with a middle dot. */
export function joinTextParts(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
