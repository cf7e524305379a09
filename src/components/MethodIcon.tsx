import type { PaymentMethod } from '@vintem/domain';
import type { ComponentProps, ReactElement } from 'react';

import { IconCircle, type IconName } from './ui';

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  credit: 'card-outline',
  debit: 'card-outline',
  pix: 'pix',
  slip: 'barcode-outline',
  transfer: 'swap-horizontal-outline',
};

interface MethodIconProps extends Omit<ComponentProps<typeof IconCircle>, 'icon'> {
  method: PaymentMethod;
}

export function MethodIcon({ method, ...circleProps }: MethodIconProps): ReactElement {
  return <IconCircle icon={METHOD_ICONS[method]} {...circleProps} />;
}
