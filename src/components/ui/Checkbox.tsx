import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Shows only a round mark, for the `control` slot of a ListRow. */
  isLabelHidden?: boolean;
  /** Sets a selection apart from a saved state, which is round. */
  isSquare?: boolean;
  isDisabled?: boolean;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isLabelHidden = false,
  isSquare = !isLabelHidden,
  isDisabled = false,
}: CheckboxProps): ReactElement {
  const roundIcon = isChecked ? 'checkmark-circle' : 'ellipse-outline';
  const squareIcon = isChecked ? 'checkbox' : 'square-outline';

  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className={clsx(
        'min-h-11 flex-row items-center active:opacity-60',
        isLabelHidden ? '-ml-2 -mr-3 w-11 justify-center' : 'gap-2.5',
        isDisabled && 'opacity-50',
      )}
    >
      <Icon name={isSquare ? squareIcon : roundIcon} size={24} tone={isChecked ? 'positive' : 'secondary'} />
      {!isLabelHidden && (
        <Text variant="label" weight="regular" className="flex-1">
          {label}
        </Text>
      )}
    </Pressable>
  );
}
