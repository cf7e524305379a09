import type { Sale } from '@vintem/domain';

import type { ChargesParams } from '@/navigation/params/charges';

/** The params that open a new charge for the same purchase, in the same unit. A card sale is charged by PIX. */
export function buildRepeatedChargeParams(sale: Sale): ChargesParams['NewCharge'] {
  return {
    method: sale.method === 'slip' ? 'slip' : 'pix',
    amountCents: sale.grossCents,
    description: sale.description ?? undefined,
    unitId: sale.unitId,
    payerName: sale.charge?.payerName ?? undefined,
  };
}
