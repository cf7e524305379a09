import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, FormTextField, OptionList, useFieldErrorMessage } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';

/** The label and unit of the enclosing form. The unit is absent when there is no other to choose. */
export function DeviceFields(): ReactElement {
  const { t } = useTranslation();
  const { activeUnits } = useCompany();
  const { control } = useFormContext<{ label: string; unitId: string }>();
  const { field, fieldState } = useController({ control, name: 'unitId' });
  const unitError = useFieldErrorMessage(fieldState.error);
  const hasUnitChoice = activeUnits.some((unit) => unit.id !== field.value);

  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label={t('devices.fields.label')}
        hint={t('devices.fields.labelHint')}
        icon="pricetag-outline"
        autoComplete="off"
        returnKeyType="done"
      />
      {(hasUnitChoice || unitError !== undefined) && (
        <Field label={t('common.unit')} error={unitError}>
          <OptionList
            options={activeUnits.map(({ id, name }) => ({ value: id, label: name }))}
            value={field.value}
            onChange={field.onChange}
          />
        </Field>
      )}
    </>
  );
}
