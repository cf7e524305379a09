import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/hooks/useCompany';

import { Chip } from './ui';
import { UnitPickerSheet } from './UnitPickerSheet';

/** Renders nothing for a member with one unit. */
export function UnitFilterChip(): ReactElement | null {
  const { t } = useTranslation();
  const { units, selectedUnit } = useCompany();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('common.unit');

  if (units.length < 2) return null;
  return (
    <>
      <Chip
        label={selectedUnit?.name ?? label}
        accessibilityLabel={selectedUnit ? `${label}: ${selectedUnit.name}` : label}
        isSelected={selectedUnit !== null}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <UnitPickerSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
