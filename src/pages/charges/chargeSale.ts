import type { Charge, Sale } from '@vintem/domain';

import type { ChargeMethod } from './chargeForms';

export type ChargeSale = Sale & { method: ChargeMethod; charge: Charge };

export function isChargeSale(sale: Sale): sale is ChargeSale {
  return sale.charge !== null;
}

/** `mm:ss`, rounded up, so that 00:00 shows only once the charge has expired. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, '0')).join(':');
}
