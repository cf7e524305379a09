import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import { operations } from '@vintem/domain';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReadOnlyGuard } from '@/components/ReadOnlyGuard';
import { SubmitButton } from '@/components/SubmitButton';
import { FormTextField, Screen } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useOperation } from '@/hooks/useOperation';
import type { AppRoute } from '@/navigation/types';
import { showToast } from '@/store/toast';

import { DeviceFields } from './components/DeviceFields';
import { useRevealUnit } from './hooks/useRevealUnit';

export function AddDeviceScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { params } = useRoute<AppRoute<'AddDevice'>>();
  const revealUnit = useRevealUnit();
  const { activeUnits, selectedUnit } = useCompany();
  const defaultUnit = activeUnits.find((unit) => unit.id === selectedUnit?.id) ?? activeUnits[0] ?? selectedUnit;
  const form = useForm({
    resolver: zodResolver(operations.addDevice.request),
    defaultValues: { serial: params?.serial ?? '', label: '', unitId: defaultUnit?.id ?? '' },
  });
  const discardSheet = useDiscardConfirmation(form.formState.isDirty);
  const addDevice = useOperation('addDevice');

  const submission = useFormSubmission(form, ['serial', 'label', 'unitId'], async (request) => {
    await addDevice.mutateAsync(request);
    showToast(t('devices.added'));
    revealUnit(request.unitId);
    navigation.popTo('Devices');
  });

  return (
    <Screen
      title={t('devices.add')}
      background="surface"
      footer={
        <ReadOnlyGuard>
          <SubmitButton label={t('common.actions.add')} {...submission} />
        </ReadOnlyGuard>
      }
    >
      <FormTextField
        control={form.control}
        name="serial"
        label={t('devices.fields.serial')}
        hint={t('devices.fields.serialHint')}
        icon="barcode-outline"
        autoFocus={params === undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('label')}
      />
      <FormProvider {...form}>
        <DeviceFields />
      </FormProvider>
      {discardSheet}
    </Screen>
  );
}
