import type { Company } from '@vintem/domain';
import { runAtomically, type AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { getCompanies, readAll } from '../core/references';
import { RetryableEventError, type EventDecision } from '../provider/events';
import { advanceCursor, type EventCursor } from './eventCursor';
import { getMerchantStateReference, type MerchantState } from './merchantState';

const MAX_CLOCK_SKEW_MS = 86_400_000;

export interface MerchantContext extends ServerContext {
  company: Company;
  state: MerchantState;
}

interface MerchantChanges {
  company?: Partial<Company>;
  state: Partial<MerchantState>;
}

/** Commits the changes that `applyEvent` returns, with its other writes. It returns null for an event with no effect. */
export async function runMerchantEvent(
  context: ServerContext,
  { merchantId: companyId, occurredAt }: { merchantId: string; occurredAt: string },
  applyEvent: (
    write: AtomicWrite,
    context: MerchantContext,
  ) => Promise<MerchantChanges | null> | MerchantChanges | null,
): Promise<EventDecision> {
  // Applied now, the event would make every later one look stale until its date, a suspension included.
  if (Date.parse(occurredAt) > context.getNow().getTime() + MAX_CLOCK_SKEW_MS) {
    throw new RetryableEventError(`occurredAt ${occurredAt} has not come yet`);
  }

  await runAtomically(context, async (write) => {
    const [companySnapshot, stateSnapshot] = await readAll(context, [
      getCompanies(context).doc(companyId),
      getMerchantStateReference(context, companyId),
    ]);
    const company = companySnapshot.data();
    const state = stateSnapshot.data();
    if (!company || !state) throw new RetryableEventError(`Company ${companyId} is not stored yet`);

    const changes = await applyEvent(write, { ...context, company, state });
    if (!changes) return;
    write.update(companySnapshot, changes.company ?? {});
    write.update(stateSnapshot, changes.state);
  });
  return 'accepted';
}

/** Returns null when `event` must not change the status: it is a duplicate or stale, or the company is closed. */
export function advanceStatusCursor(
  { company, state }: MerchantContext,
  event: { occurredAt: string },
): EventCursor | null {
  const cursor = company.status === 'closed' ? null : advanceCursor(state.statusCursor, event);
  if (cursor && state.hasUnstoredApplication) {
    throw new RetryableEventError(`The resubmission of company ${company.id} is not stored yet`);
  }
  return cursor;
}
