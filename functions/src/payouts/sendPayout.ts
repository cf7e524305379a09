import type { PayoutStatus } from '@vintem/domain';
import type { ServerContext } from '../core/context';
import { decryptText } from '../core/cryptography';
import { readAll, requireData } from '../core/references';
import type { PayoutOrder } from '../provider/PaymentProvider';
import { applyPayoutResult } from './applyPayoutResult';
import { getOrderReference, getPayoutReference, type PayoutKey } from './payoutReferences';

/**
 * Sends the stored order if the payout's status is one of `statuses`, and applies the provider's answer. The payout's
 * ID is the provider's idempotency key, so a repeated call pays nothing more. It throws when the result is unknown.
 */
export async function sendPayout(
  context: ServerContext,
  key: PayoutKey,
  statuses: readonly PayoutStatus[],
): Promise<void> {
  const [payoutSnapshot, orderSnapshot] = await readAll(context, [
    getPayoutReference(context, key),
    getOrderReference(context, key),
  ]);
  if (!statuses.includes(requireData(payoutSnapshot).status)) return;

  const { encryptedOrder } = requireData(orderSnapshot);
  const order: PayoutOrder = JSON.parse(decryptText(context.config, encryptedOrder, key.payoutId));
  const result = await context.provider.sendPayout(key.companyId, key.payoutId, order);
  await applyPayoutResult(context, key, result);
}
