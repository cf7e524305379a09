import { runAtomically, type AtomicWrite } from '../core/atomicWrite';
import type { ActorContext } from '../core/context';
import { getPrivateCollection } from '../core/references';

/**
 * Like `runAtomically`, and conflicts with every other guarded write of the company. That serializes the checks that
 * span several documents: the company's total balance, the daily withdrawal count and duplicate barcodes.
 */
export function runWithPayoutGuard<Result>(
  context: ActorContext,
  buildWrite: (write: AtomicWrite) => Promise<Result>,
): Promise<Result> {
  const guards = getPrivateCollection<{ version: number }>(context, `companies/${context.company.id}/payoutGuards`);
  return runAtomically(context, async (write) => {
    // The guard is read before everything that it protects, so a write committed during those reads is a conflict.
    const guard = await guards.doc('company').get();
    const result = await buildWrite(write);
    write.save(guard, { version: (guard.data()?.version ?? 0) + 1 });
    return result;
  });
}
