import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/hooks/useCompany';

import { OptionList, Sheet } from './ui';

interface UnitPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  footer?: ReactNode;
}

/** Changes the unit selection that every screen follows. Archived units come last: they still have a history. */
export function UnitPickerSheet({ isOpen, onClose, footer }: UnitPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { units, activeUnits, selectedUnit, selectUnit } = useCompany();
  const unitOptions = [...activeUnits, ...units.filter((unit) => unit.isArchived)].map((unit) => ({
    value: unit.id,
    label: unit.name,
    description: unit.isArchived ? t('shell.filters.archivedUnit') : undefined,
  }));

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('common.unit')} footer={footer}>
      <OptionList<string | null>
        options={units.length > 1 ? [{ value: null, label: t('common.allUnits') }, ...unitOptions] : unitOptions}
        value={selectedUnit?.id ?? null}
        onChange={(unitId: string | null) => {
          onClose();
          selectUnit(unitId);
        }}
      />
    </Sheet>
  );
}
