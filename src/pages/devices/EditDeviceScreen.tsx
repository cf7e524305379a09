import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import { operations } from '@vintem/domain';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReadOnlyGuard } from '@/components/ReadOnlyGuard';
import { SubmitButton } from '@/components/SubmitButton';
import { Banner, Screen } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useOperation } from '@/hooks/useOperation';
import type { AppRoute } from '@/navigation/types';
import { showToast } from '@/store/toast';

import { DeviceFields } from './components/DeviceFields';
import { useRevealUnit } from './hooks/useRevealUnit';

export function EditDeviceScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const revealUnit = useRevealUnit();
  const { deviceId } = useRoute<AppRoute<'EditDevice'>>().params;
  const device = useCompany().devices.find(({ id }) => id === deviceId);
  const form = useForm({
    resolver: zodResolver(operations.updateDevice.request),
    defaultValues: { deviceId, label: device?.label ?? '', unitId: device?.unitId ?? '' },
  });
  const discardSheet = useDiscardConfirmation(form.formState.isDirty);
  const updateDevice = useOperation('updateDevice');

  const submission = useFormSubmission(form, ['label', 'unitId'], async (request) => {
    await updateDevice.mutateAsync(request);
    showToast(t('devices.edit.saved'));
    revealUnit(request.unitId);
    navigation.popTo('DeviceDetail', { deviceId });
  });

  return (
    <Screen
      title={t('devices.edit.title')}
      background="surface"
      footer={
        <ReadOnlyGuard>
          <SubmitButton label={t('common.actions.save')} {...submission} />
        </ReadOnlyGuard>
      }
    >
      <FormProvider {...form}>
        <DeviceFields />
      </FormProvider>
      {form.formState.dirtyFields.unitId && <Banner tone="info" message={t('devices.edit.moveNotice')} />}
      {discardSheet}
    </Screen>
  );
}
