import { paymentMethods, type PaymentMethod } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { METHOD_ICONS } from './MethodIcon';
import { FilterChip } from './ui';

interface MethodFilterChipProps {
  value: PaymentMethod | null;
  onChange: (method: PaymentMethod | null) => void;
}

export function MethodFilterChip({ value, onChange }: MethodFilterChipProps): ReactElement {
  const { t } = useTranslation();
  const options = paymentMethods.map((method) => ({
    value: method,
    label: t(`common.methods.${method}`),
    icon: METHOD_ICONS[method],
  }));

  return (
    <FilterChip
      label={t('common.method')}
      allLabel={t('shell.filters.allMethods')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
