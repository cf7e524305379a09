import type { EntryDetails, EntryKind, Sale, SaleFee } from '@vintem/domain';
import { deriveId } from '../core/ids';
import type { EntryDraft } from './postEntries';

const MOVEMENTS = {
  sale: { feeKind: 'fee', sign: 1 },
  refund: { feeKind: 'refundFee', sign: -1 },
  reinstatement: { feeKind: 'reinstatementFee', sign: 1 },
} as const;

/** The part of a sale that moves the available balance. The rest moves the receivable balance. */
export interface SettledAmounts {
  grossCents: number;
  feeCents: number;
}

interface SaleMovement {
  kind: keyof typeof MOVEMENTS;
  sale: Sale;
  fee: SaleFee;
  settled: SettledAmounts;
  details: EntryDetails;
}

/** Returns the entry for the gross amount and, unless the fee is zero, the opposite entry for the fee. */
export function buildSaleEntries({ kind, sale, fee, settled, details }: SaleMovement): EntryDraft[] {
  const { feeKind, sign } = MOVEMENTS[kind];
  const { companyId, unitId, deviceId, method, installments } = sale;
  // The history's length tells apart repeated reversals of one sale.
  const idPrefix = deriveId('entry', kind, sale.id, sale.history.length).slice(0, -1);

  function buildEntry(id: string, entryKind: EntryKind, amountCents: number, availableCents: number): EntryDraft {
    return {
      id,
      companyId,
      unitId,
      deviceId,
      method,
      kind: entryKind,
      amountCents,
      receivableDeltaCents: amountCents - availableCents,
      // Adding 0 turns -0, which Firestore stores as a double, into 0.
      availableDeltaCents: availableCents + 0,
      refId: sale.id,
      details: { installments, feeRateBp: fee.feeRateBp, ...details },
    };
  }

  // Lists sort by occurredAt, then ID, descending: the last digit puts the gross entry directly above its fee.
  const grossEntry = buildEntry(`${idPrefix}1`, kind, sign * sale.grossCents, sign * settled.grossCents);
  const feeEntry = buildEntry(`${idPrefix}0`, feeKind, -sign * fee.feeCents, -sign * settled.feeCents);
  const amounts = { grossCents: sale.grossCents, feeCents: fee.feeCents, netCents: fee.netCents };
  if (kind === 'sale') Object.assign(grossEntry.details, amounts);
  return fee.feeCents === 0 ? [grossEntry] : [grossEntry, feeEntry];
}
