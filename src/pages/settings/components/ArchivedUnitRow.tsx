import { isCompanyReadOnly, type Unit } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconCircle, ListRow } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOperation } from '@/hooks/useOperation';
import { showToast } from '@/store/toast';

export function ArchivedUnitRow({ unit }: { unit: Unit }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const isReadOnly = isCompanyReadOnly(useCompany().company);
  const restoration = useOperation('setUnitArchived', {
    onSuccess: () => showToast(t('settings.units.restored')),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  return (
    <ListRow
      leading={<IconCircle icon="archive-outline" tone="neutral" />}
      title={unit.name}
      subtitle={t('settings.units.archivedHint')}
      control={
        !isReadOnly && (
          <Button
            variant="pill"
            label={t('settings.units.restore')}
            isLoading={restoration.isPending}
            isDisabled={isOffline}
            onPress={() => restoration.mutate({ unitId: unit.id, isArchived: false })}
          />
        )
      }
    />
  );
}
