import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, OptionList, Sheet } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';

import type { AmountForm } from '../chargeForms';

/** Chooses the unit of this charge only. Renders nothing when there is no other unit to choose. */
export function ChargeUnitChip({ control }: Pick<AmountForm, 'control'>): ReactElement | null {
  const { t } = useTranslation();
  const { activeUnits } = useCompany();
  const { value: unitId, onChange } = useController({ control, name: 'unitId' }).field;
  const [isOpen, setIsOpen] = useState(false);
  const unitName = activeUnits.find((unit) => unit.id === unitId)?.name;

  function selectUnit(nextUnitId: string): void {
    setIsOpen(false);
    onChange(nextUnitId);
  }

  if (activeUnits.every((unit) => unit.id === unitId)) return null;
  return (
    <View className="max-w-[40%]">
      <Chip
        label={unitName ?? t('common.unit')}
        accessibilityLabel={unitName && `${t('common.unit')}: ${unitName}`}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('charges.new.unitTitle')}>
        <OptionList
          options={activeUnits.map((unit) => ({ value: unit.id, label: unit.name }))}
          value={unitId}
          onChange={selectUnit}
        />
      </Sheet>
    </View>
  );
}
