import { addCalendarDays, getSlipTerms, MAX_SLIP_TERM_DAYS } from '@vintem/domain';
import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Amount, DateField, DetailCard, DetailRow, Screen, SectionHeader, useFieldErrorMessage } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useNow';

import type { SlipForm } from '../chargeForms';
import { PayerFields } from './PayerFields';

interface SlipStepProps {
  form: SlipForm;
  amountCents: number;
  footer: ReactNode;
}

export function SlipStep({ form, amountCents, footer }: SlipStepProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen background="surface" title={t('charges.slipForm.title')} footer={footer}>
      <OfflineBanner />
      <DetailCard>
        <DetailRow
          label={t('charges.slipForm.amount')}
          value={<Amount cents={amountCents} size="heading" isAlwaysVisible />}
        />
      </DetailCard>
      <DueDateField control={form.control} />
      <SectionHeader title={t('charges.slipForm.payer')} />
      <PayerFields form={form} />
    </Screen>
  );
}

function DueDateField({ control }: Pick<SlipForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormat();
  const today = useToday();
  const { field, fieldState } = useController({ control, name: 'dueDate' });
  const error = useFieldErrorMessage(fieldState.error);
  const { dueDate } = getSlipTerms(field.value);

  return (
    <DateField
      label={t('charges.slipForm.dueDate')}
      value={field.value}
      onChange={field.onChange}
      minDate={today}
      maxDate={addCalendarDays(today, MAX_SLIP_TERM_DAYS)}
      hint={dueDate === field.value ? undefined : t('charges.slipForm.dueDateMoved', { date: formatLongDate(dueDate) })}
      error={error}
    />
  );
}
