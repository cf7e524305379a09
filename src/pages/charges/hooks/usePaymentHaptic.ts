import type { SaleStatus } from '@vintem/domain';
import { useEffect, useRef } from 'react';

import { usePlatform } from '@/platform/PlatformContext';

/** Pulses when a pending or expired charge is paid, and not for one that was already paid when it loaded. */
export function usePaymentHaptic(status: SaleStatus | undefined): void {
  const { haptics } = usePlatform();
  const wasUnpaid = useRef(false);

  useEffect(() => {
    if (status === undefined) return;
    if (wasUnpaid.current && status === 'approved') haptics.playFeedback('success');
    wasUnpaid.current = status === 'pending' || status === 'expired';
  }, [haptics, status]);
}
