import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { RowGroup } from './RowGroup';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isDisabled?: boolean;
}

type OptionListProps<Value> = { options: readonly Option<Value>[] } & (
  | { isMultiple?: false; value: Value | null; onChange: (value: Value) => void }
  | { isMultiple: true; value: readonly Value[]; onChange: (values: Value[]) => void }
);

const MARK_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

/** Radio rows, or checkbox rows with `isMultiple`. */
export function OptionList<Value extends string | number | null>(props: OptionListProps<Value>): ReactElement {
  const role = props.isMultiple ? 'checkbox' : 'radio';
  const isChecked = (value: Value): boolean => (props.isMultiple ? props.value.includes(value) : props.value === value);

  function selectValue(value: Value): void {
    if (!props.isMultiple) return props.onChange(value);
    props.onChange(isChecked(value) ? props.value.filter((other) => other !== value) : [...props.value, value]);
  }

  return (
    <View role={props.isMultiple ? 'group' : 'radiogroup'}>
      <RowGroup>
        {props.options.map(({ value, label, description, icon, isDisabled }) => (
          <Pressable
            key={String(value)}
            role={role}
            aria-label={description ? `${label}, ${description}` : label}
            aria-checked={isChecked(value)}
            disabled={isDisabled}
            onPress={() => selectValue(value)}
            className="min-h-[52px] flex-row items-center gap-3 px-4 py-3 active:opacity-60"
          >
            {icon && <Icon name={icon} size={22} tone={isDisabled ? 'secondary' : 'primary'} />}
            <View className="flex-1 gap-0.5">
              <Text weight={isChecked(value) ? 'semibold' : 'medium'} tone={isDisabled ? 'secondary' : 'default'}>
                {label}
              </Text>
              {description ? (
                <Text variant="caption" tone="secondary">
                  {description}
                </Text>
              ) : null}
            </View>
            <Icon
              name={MARK_ICONS[role][isChecked(value) ? 'checked' : 'unchecked']}
              size={24}
              tone={isChecked(value) ? 'primary' : 'secondary'}
            />
          </Pressable>
        ))}
      </RowGroup>
    </View>
  );
}
