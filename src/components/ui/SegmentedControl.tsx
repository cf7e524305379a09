import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row rounded-input bg-muted">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px] active:opacity-70"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[10px] border px-1 py-1',
                isSelected ? 'border-border bg-surface' : 'border-transparent',
              )}
            >
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                tone={isSelected ? 'default' : 'secondary'}
                maxFontSizeMultiplier={1.5}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
