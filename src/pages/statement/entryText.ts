import { formatRateBp, type StatementEntry } from '@vintem/domain';
import type { TFunction } from 'i18next';

import { joinTextParts } from '@/lib/saleText';

interface EntryText {
  /** "Venda", "Taxa devolvida" */
  getKindName(entry: StatementEntry): string;
  /** "1 de 3", for the settlement of an installment sale. */
  getInstallment(entry: StatementEntry): string | null;
  /** "Venda · crédito 3x", "Taxa · 3,99%", "Saque via Pix", or a bill's payee. */
  getTitle(entry: StatementEntry): string;
  /** The title, with the installment and the counterparty. */
  getDescription(entry: StatementEntry): string;
}

/** Translates once, because an export describes tens of thousands of entries. */
export function createEntryText(t: TFunction): EntryText {
  const kindNames = t('statement.kinds', { returnObjects: true });
  const methodNames = t('statement.methods', { returnObjects: true });
  const separator = t('exports.installmentSeparator');

  function getKindName({ kind, details }: StatementEntry): string {
    if (details.isChargeback && kind === 'refund') return kindNames.chargeback;
    return kindNames[kind];
  }

  function getInstallment({ details: { installmentNo, installments = 1 } }: StatementEntry): string | null {
    return installmentNo !== undefined && installments > 1 ? `${installmentNo} ${separator} ${installments}` : null;
  }

  function getQualifier({ kind, method, details: { feeRateBp, installments = 1 } }: StatementEntry): string | null {
    if (kind === 'fee' && feeRateBp) return formatRateBp(feeRateBp);
    if (method === null || !['sale', 'fee', 'settlement'].includes(kind)) return null;
    return kind === 'sale' && installments > 1 ? `${methodNames[method]} ${installments}x` : methodNames[method];
  }

  return {
    getKindName,
    getInstallment,
    getTitle: (entry) =>
      (entry.kind === 'bill' && entry.details.counterparty) || joinTextParts([getKindName(entry), getQualifier(entry)]),
    getDescription: (entry) =>
      joinTextParts([getKindName(entry), getQualifier(entry), getInstallment(entry), entry.details.counterparty]),
  };
}
