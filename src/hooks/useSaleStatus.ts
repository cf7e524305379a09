import { getSaleStatusAt, type Sale, type SaleStatus } from '@vintem/domain';
import { useCallback, useSyncExternalStore } from 'react';

const EXPIRY_CHECK_INTERVAL_MS = 1000;

/** Returns the status to show, and renders again when a pending charge passes its expiry. */
export function useSaleStatus(sale: Pick<Sale, 'status' | 'charge'>): SaleStatus {
  const isPending = sale.status === 'pending';
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = isPending ? setInterval(onChange, EXPIRY_CHECK_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isPending],
  );
  return useSyncExternalStore(subscribe, () => getSaleStatusAt(sale, new Date()));
}
