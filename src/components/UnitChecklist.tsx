import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/hooks/useCompany';

import { Field, OptionList } from './ui';

interface UnitChecklistProps {
  label: string;
  value: string[];
  onChange: (unitIds: string[]) => void;
  /** Units to list even if archived, so that they can be unchecked. */
  savedUnitIds?: string[];
  /** Translated text. */
  error?: string;
}

export function UnitChecklist({ label, value, onChange, savedUnitIds = [], error }: UnitChecklistProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useCompany();
  const options = units
    .filter(({ id, isArchived }) => !isArchived || savedUnitIds.includes(id) || value.includes(id))
    .map(({ id, name, isArchived }) => ({
      value: id,
      label: name,
      description: isArchived ? t('shell.filters.archivedUnit') : undefined,
    }));

  return (
    <Field label={label} error={error}>
      <OptionList isMultiple options={options} value={value} onChange={onChange} />
    </Field>
  );
}
