import type { OperationRequest } from '@vintem/domain';
import { assertCompanyWritable, assertUnitAccess } from '../core/access';
import { runAtomically } from '../core/atomicWrite';
import type { ActorContext } from '../core/context';
import { getCollection, readAll, requireData } from '../core/references';
import { incrementLedgerSummaries } from './postEntries';

/** Changes all of the entries or none. An entry already in the requested state keeps who reconciled it, and when. */
export async function reconcileEntries(
  context: ActorContext,
  { entryIds, reconciled }: OperationRequest<'reconcileEntries'>,
): Promise<void> {
  const { company, actor } = context;
  assertCompanyWritable(company);
  const entries = getCollection(context, company.id, 'statementEntries');
  const references = [...new Set(entryIds)].map((id) => entries.doc(id));
  const sign = reconciled ? 1 : -1;

  await runAtomically(context, async (write) => {
    for (const snapshot of await readAll(context, references)) {
      const entry = requireData(snapshot);
      assertUnitAccess(actor, entry.unitId);
      if (entry.reconciled === reconciled) continue;

      write.update(snapshot, {
        reconciled,
        reconciledBy: reconciled ? { id: actor.id, name: actor.name } : null,
        reconciledAt: reconciled ? context.getNow().toISOString() : null,
      });
      incrementLedgerSummaries(write, context, entry, {
        reconciledCount: sign,
        reconciledAmountCents: sign * entry.amountCents,
      });
    }
  });
}
