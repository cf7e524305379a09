import type { PayoutFailReason, Withdrawal } from '@vintem/domain';
import { writeAlerts } from '../../alerts/writeAlerts';
import type { AtomicWrite } from '../../core/atomicWrite';
import type { ServerContext } from '../../core/context';
import { creditBalances } from '../payoutBalances';

export async function releaseWithdrawal(
  write: AtomicWrite,
  context: ServerContext,
  withdrawal: Withdrawal,
  reason: PayoutFailReason,
): Promise<void> {
  const { id, companyId, unitId, amountCents, pixKeyDisplay } = withdrawal;
  await creditBalances(write, context, { kind: 'withdrawalReturn', payout: withdrawal, counterparty: pixKeyDisplay });
  await writeAlerts(write, context, {
    companyId,
    unitId,
    content: { kind: 'withdrawalFailed', withdrawalId: id, amountCents, reason },
  });
}
