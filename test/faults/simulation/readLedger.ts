import { isSaleReversed, payoutKinds, type Sale } from '@vintem/domain';
import { COLLECTION_BY_PAYOUT_KIND } from '../../../functions/src/payouts/payoutReferences';
import type { TestCompany } from '../../support/TestCompany';
import { describeReceivable, type LedgerView } from '../model/state';

/** The server chooses a charge's `providerRef`, so the model knows a charge by its `externalReference`. */
export function getSaleKey(sale: Sale): string {
  return sale.externalReference ?? sale.providerRef;
}

export async function readLedger(company: TestCompany): Promise<{ view: LedgerView; sales: Sale[] }> {
  const view: LedgerView = { availableCents: {}, sales: {}, payouts: {} };
  const [balances, sales, receivables] = await Promise.all([
    company.list('balances'),
    company.list('sales'),
    company.list('receivables'),
    ...payoutKinds.map(async (kind) => {
      for (const { id, amountCents, status } of await company.list(COLLECTION_BY_PAYOUT_KIND[kind])) {
        view.payouts[id] = { kind, amountCents, status };
      }
    }),
  ]);

  for (const unitId of company.unitIds) {
    view.availableCents[unitId] = balances.find((balance) => balance.unitId === unitId)?.availableCents ?? 0;
  }
  receivables.sort((left, right) => left.installmentNo - right.installmentNo);
  for (const sale of sales) {
    view.sales[getSaleKey(sale)] = {
      unitId: sale.unitId,
      grossCents: sale.grossCents,
      status: getModelStatus(sale),
      receivables: receivables
        .filter(({ saleId }) => saleId === sale.id)
        .map((receivable) => describeReceivable(receivable, receivable.status)),
    };
  }
  return { view, sales: sales.sort((left, right) => (getSaleKey(left) < getSaleKey(right) ? -1 : 1)) };
}

function getModelStatus({ status, statusReason }: Sale): string {
  if (isSaleReversed(status)) return 'reversed';
  if (statusReason === 'canceled') return 'canceled';
  return statusReason === 'deviceUnregistered' ? 'voided' : status;
}
