import {
  allocatePayout,
  DomainError,
  getSpendableCents,
  type Balance,
  type BillPayment,
  type Payout,
  type PayoutAllocation,
  type Withdrawal,
} from '@vintem/domain';
import type { DocumentSnapshot, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { deriveId } from '../core/ids';
import { getCollection, readAll } from '../core/references';
import { postAvailableEntries } from '../ledger/postEntries';

const SIGN_BY_ENTRY_KIND = { withdrawal: -1, bill: -1, withdrawalReturn: 1, billReturn: 1 };

interface PayoutEntrySource {
  kind: keyof typeof SIGN_BY_ENTRY_KIND;
  payout: Payout;
  counterparty: string;
}

/** Reads the company's balances as of one instant, and throws `insufficientBalance` unless they cover `amountCents`. */
export async function requireBalances(
  context: ServerContext,
  { companyId, unitId, amountCents }: Pick<Payout, 'companyId' | 'unitId' | 'amountCents'>,
): Promise<QueryDocumentSnapshot<Balance>[]> {
  const { docs } = await getCollection(context, companyId, 'balances').get();
  const balances = docs.map((snapshot) => snapshot.data());
  if (amountCents <= getSpendableCents(balances, unitId)) return docs;
  throw new DomainError('insufficientBalance', {
    message: `amountCents ${amountCents} exceeds the available balance for unitId ${unitId}`,
    param: 'amountCents',
  });
}

/** Takes the payout's amount from the balances, with one entry for each unit. Call it under the payout guard. */
export async function debitBalances(
  write: AtomicWrite,
  context: ServerContext,
  source: PayoutEntrySource & { kind: 'withdrawal' | 'bill' },
): Promise<PayoutAllocation[]> {
  const snapshots = await requireBalances(context, source.payout);
  const balances = snapshots.map((snapshot) => snapshot.data());
  const allocations = allocatePayout(balances, source.payout);
  postAllocations(write, context, snapshots, allocations, source);
  return allocations;
}

/** Returns each allocation to the unit that it came from. */
export async function creditBalances(
  write: AtomicWrite,
  context: ServerContext,
  source: PayoutEntrySource & { kind: 'withdrawalReturn' | 'billReturn'; payout: Withdrawal | BillPayment },
): Promise<void> {
  const { companyId, allocations } = source.payout;
  const references = allocations.map(({ unitId }) => getCollection(context, companyId, 'balances').doc(unitId));
  postAllocations(write, context, await readAll(context, references), allocations, source);
}

function postAllocations(
  write: AtomicWrite,
  context: ServerContext,
  balanceSnapshots: DocumentSnapshot<Balance>[],
  allocations: PayoutAllocation[],
  { kind, payout, counterparty }: PayoutEntrySource,
): void {
  for (const { unitId, amountCents } of allocations) {
    const balanceSnapshot = balanceSnapshots.find((snapshot) => snapshot.id === unitId);
    if (!balanceSnapshot) throw new RangeError(`balanceSnapshots has no balance for unitId ${unitId}`);

    const deltaCents = SIGN_BY_ENTRY_KIND[kind] * amountCents;
    postAvailableEntries(write, context, balanceSnapshot, [
      {
        id: deriveId('entry', kind, payout.id, unitId),
        companyId: payout.companyId,
        unitId,
        deviceId: null,
        method: null,
        kind,
        amountCents: deltaCents,
        receivableDeltaCents: 0,
        availableDeltaCents: deltaCents,
        refId: payout.id,
        details: { counterparty, isCompanyWide: payout.unitId === null },
      },
    ]);
  }
}
