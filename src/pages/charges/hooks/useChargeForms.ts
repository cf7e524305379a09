import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import { addCalendarDays, getBusinessDayOnOrAfter } from '@vintem/domain';
import { useForm } from 'react-hook-form';

import { useCompany } from '@/hooks/useCompany';
import { useToday } from '@/hooks/useNow';
import type { AppRoute } from '@/navigation/types';

import { amountFormSchema, slipFormSchema, type AmountForm, type SlipForm } from '../chargeForms';

const DEFAULT_SLIP_TERM_DAYS = 3;

interface ChargeForms {
  amountForm: AmountForm;
  slipForm: SlipForm;
  /** The user has typed a description or slip details. An amount alone is not worth a question. */
  hasTypedText: boolean;
}

/** Starts from the route's params, which "charge again" fills in. */
export function useChargeForms(): ChargeForms {
  const { params } = useRoute<AppRoute<'NewCharge'>>();
  const { activeUnits, selectedUnit } = useCompany();
  const today = useToday();
  const preferredUnitId = params?.unitId ?? selectedUnit?.id;
  const defaultUnit = activeUnits.find((unit) => unit.id === preferredUnitId) ?? activeUnits[0];

  const amountForm = useForm({
    resolver: zodResolver(amountFormSchema),
    defaultValues: {
      method: params?.method ?? 'pix',
      amountCents: params?.amountCents ?? 0,
      description: params?.description ?? '',
      unitId: defaultUnit?.id ?? '',
    },
  });
  const slipForm = useForm({
    resolver: zodResolver(slipFormSchema),
    defaultValues: {
      dueDate: getBusinessDayOnOrAfter(addCalendarDays(today, DEFAULT_SLIP_TERM_DAYS)),
      payer: { name: params?.payerName ?? '', taxId: '', postalCode: '', address: '', city: '', state: '' },
    },
  });

  const hasTypedText = slipForm.formState.isDirty || amountForm.formState.dirtyFields.description === true;
  return { amountForm, slipForm, hasTypedText };
}
