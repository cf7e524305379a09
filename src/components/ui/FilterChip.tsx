import { useState, type ReactElement } from 'react';

import { Chip } from './Chip';
import { OptionList, type Option } from './OptionList';
import { Sheet } from './Sheet';

interface FilterChipProps<Value> {
  /** The filter's name: the chip's text while `value` is null, and the sheet's title. */
  label: string;
  /** The first option, which sets `value` to null, such as "Todas as formas". */
  allLabel: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function FilterChip<Value extends string>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function selectValue(nextValue: Value | null): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        accessibilityLabel={selectedLabel ? `${label}: ${selectedLabel}` : label}
        isSelected={value !== null}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <OptionList<Value | null>
          options={[{ value: null, label: allLabel }, ...options]}
          value={value}
          onChange={selectValue}
        />
      </Sheet>
    </>
  );
}
