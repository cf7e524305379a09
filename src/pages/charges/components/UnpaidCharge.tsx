import type { ReactElement } from 'react';

import { useSaleStatus } from '@/hooks/useSaleStatus';

import type { ChargeSale } from '../chargeSale';
import { ExpiredCharge } from './ExpiredCharge';
import { PendingPix } from './PendingPix';
import { PendingSlip } from './PendingSlip';
import { UnissuedCharge } from './UnissuedCharge';

/** Follows the clock, so that a charge shows as expired on time even if the expiry job is late. */
export function UnpaidCharge({ sale }: { sale: ChargeSale }): ReactElement {
  const status = useSaleStatus(sale);
  const { code } = sale.charge;

  if (status !== 'pending') return <ExpiredCharge sale={sale} />;
  if (code === null) return <UnissuedCharge sale={sale} />;
  return sale.method === 'pix' ? <PendingPix sale={sale} code={code} /> : <PendingSlip sale={sale} line={code} />;
}
