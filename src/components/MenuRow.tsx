import type { ComponentProps, ReactElement } from 'react';
import { Icon, ListRow, type IconName } from './ui';

interface MenuRowProps extends Pick<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'trailing' | 'isDisabled'> {
  icon: IconName;
  onPress: () => void;
}

export function MenuRow({ icon, ...rowProps }: MenuRowProps): ReactElement {
  return <ListRow leading={<Icon name={icon} size={22} tone="primary" />} hasChevron {...rowProps} />;
}
