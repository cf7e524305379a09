import { isCompanyReadOnly, type Unit } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmOperationSheet } from '@/components/ConfirmOperationSheet';
import { NameSheet } from '@/components/NameSheet';
import { IconCircle, ListRow, TextLink } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useOperation } from '@/hooks/useOperation';

export function ActiveUnitRow({ unit }: { unit: Unit }): ReactElement {
  const { t } = useTranslation();
  const { company, devices, activeUnits } = useCompany();
  const isReadOnly = isCompanyReadOnly(company);
  const renameUnit = useOperation('renameUnit');
  const [isEditing, setIsEditing] = useState(false);
  const [isArchiving, setIsArchiving] = useState(false);
  const deviceCount = devices.filter((device) => device.unitId === unit.id).length;

  function confirmArchiving(): void {
    Keyboard.dismiss();
    setIsArchiving(true);
  }

  return (
    <>
      <ListRow
        leading={<IconCircle icon="storefront-outline" />}
        title={unit.name}
        subtitle={deviceCount === 0 ? t('settings.units.noDevices') : t('devices.count', { count: deviceCount })}
        hasChevron={!isReadOnly}
        onPress={isReadOnly ? undefined : () => setIsEditing(true)}
      />
      {isEditing && (
        <NameSheet
          title={t('settings.units.edit')}
          label={t('settings.units.name')}
          hint={t('settings.units.nameHint')}
          initialName={unit.name}
          successMessage={t('settings.units.renamed')}
          onSave={(name) => renameUnit.mutateAsync({ unitId: unit.id, name })}
          onClose={() => setIsEditing(false)}
          footer={
            activeUnits.length > 1 && (
              <TextLink tone="negative" label={t('settings.units.archive')} onPress={confirmArchiving} />
            )
          }
          nestedSheet={isArchiving && <ArchiveUnitSheet unit={unit} onClose={() => setIsArchiving(false)} />}
        />
      )}
    </>
  );
}

/** The archived unit leaves the list, which unmounts its row and these sheets. */
function ArchiveUnitSheet({ unit, onClose }: { unit: Unit; onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <ConfirmOperationSheet
      operation="setUnitArchived"
      request={{ unitId: unit.id, isArchived: true }}
      title={t('settings.units.archiveTitle', { name: unit.name })}
      message={t('settings.units.archiveMessage')}
      confirmLabel={t('settings.units.archiveConfirm')}
      successMessage={t('settings.units.archiveDone')}
      onClose={onClose}
    />
  );
}
