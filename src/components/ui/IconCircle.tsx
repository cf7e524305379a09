import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { STATUS_TONES, type StatusTone } from './tones';

const SIZES = {
  small: { className: 'h-7 w-7', iconSize: 16 },
  medium: { className: 'h-10 w-10', iconSize: 20 },
  large: { className: 'h-14 w-14', iconSize: 26 },
  hero: { className: 'h-[88px] w-[88px]', iconSize: 40 },
};

interface IconCircleProps {
  icon: IconName;
  tone?: StatusTone;
  size?: keyof typeof SIZES;
}

export function IconCircle({ icon, tone = 'primary', size = 'medium' }: IconCircleProps): ReactElement {
  return (
    <View
      className={clsx('items-center justify-center rounded-full', SIZES[size].className, STATUS_TONES[tone].className)}
    >
      <Icon name={icon} size={SIZES[size].iconSize} tone={STATUS_TONES[tone].textTone} />
    </View>
  );
}
