import { getFeeRuleId, type FeeChange } from '@vintem/domain';
import { writeAlerts } from '../alerts/writeAlerts';
import { writeAudit } from '../audit/writeAudit';
import type { AtomicWrite } from '../core/atomicWrite';
import { getCollection } from '../core/references';
import type { ProviderEvent } from '../provider/events';
import { advanceCursor, type EventCursor } from './eventCursor';
import type { MerchantContext } from './runMerchantEvent';

// Every sale reads its rule, so the rule's history stays small.
const MAX_FORMER_TERMS = 50;

/**
 * Stores each rule of `event` that no later event has set, and returns the new cursors, or null if there is no such
 * rule. A rule that the event omits stays, because a sale without its rule cannot be booked.
 */
export async function writeFeeRules(
  write: AtomicWrite,
  context: MerchantContext,
  event: ProviderEvent<'merchant.approved' | 'merchant.feesChanged'>,
): Promise<Record<string, EventCursor> | null> {
  const feeRules = getCollection(context, context.company.id, 'feeRules');
  const storedRules = new Map((await feeRules.get()).docs.map((snapshot) => [snapshot.id, snapshot.data()]));
  const cursors: Record<string, EventCursor> = {};
  const changes: FeeChange[] = [];

  for (const [id, rule] of new Map(event.feeRules.map((feeRule) => [getFeeRuleId(feeRule), feeRule]))) {
    const cursor = advanceCursor(context.state.feeRuleCursors[id], event);
    if (!cursor) continue;
    cursors[id] = cursor;
    const { method, installments, rateBp, fixedCents } = rule;
    const stored = storedRules.get(id);
    if (stored?.rateBp === rateBp && stored.fixedCents === fixedCents) continue;
    const previous = stored ? { rateBp: stored.rateBp, fixedCents: stored.fixedCents } : null;
    const endedTerms = previous ? [{ ...previous, endedAt: new Date(event.occurredAt).toISOString() }] : [];
    const formerTerms = [...(stored?.formerTerms ?? []), ...endedTerms].slice(-MAX_FORMER_TERMS);
    write.set(feeRules.doc(id), { id, ...rule, ...(previous && { formerTerms }) });
    changes.push({ method, installments, previous, current: { rateBp, fixedCents } });
  }

  // The rules that an approval creates are the company's first table, not a change.
  if (changes.some((change) => change.previous !== null || event.type === 'merchant.feesChanged')) {
    await announceFeeChanges(write, context, changes);
  }
  return Object.keys(cursors).length > 0 ? { ...context.state.feeRuleCursors, ...cursors } : null;
}

async function announceFeeChanges(write: AtomicWrite, context: MerchantContext, changes: FeeChange[]): Promise<void> {
  const { id: companyId, tradeName } = context.company;
  writeAudit(write, context, { action: 'company.feesChanged', target: companyId, targetLabel: tradeName });
  await writeAlerts(write, context, { companyId, unitId: null, content: { kind: 'feeChanged', changes } });
}
