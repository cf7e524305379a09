import type { EntryKind, StatementEntry } from '@vintem/domain';
import type { ReactElement } from 'react';

import { MethodIcon } from '@/components/MethodIcon';
import { IconCircle, type IconName, type StatusTone } from '@/components/ui';

const ICONS: Record<EntryKind, { icon: IconName; tone: StatusTone }> = {
  sale: { icon: 'receipt-outline', tone: 'neutral' },
  fee: { icon: 'pricetag-outline', tone: 'neutral' },
  settlement: { icon: 'arrow-down', tone: 'primary' },
  withdrawal: { icon: 'arrow-up', tone: 'info' },
  withdrawalReturn: { icon: 'return-down-back', tone: 'warning' },
  bill: { icon: 'barcode-outline', tone: 'info' },
  billReturn: { icon: 'return-down-back', tone: 'warning' },
  refund: { icon: 'arrow-undo-outline', tone: 'negative' },
  refundFee: { icon: 'pricetag-outline', tone: 'neutral' },
  reinstatement: { icon: 'arrow-redo-outline', tone: 'primary' },
  reinstatementFee: { icon: 'pricetag-outline', tone: 'neutral' },
};

export function EntryIcon({ kind, method }: Pick<StatementEntry, 'kind' | 'method'>): ReactElement {
  if (kind === 'sale' && method !== null) return <MethodIcon method={method} tone="neutral" />;
  return <IconCircle {...ICONS[kind]} />;
}
