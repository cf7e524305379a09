import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameSheet } from '@/components/NameSheet';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ReadOnlyGuard } from '@/components/ReadOnlyGuard';
import { RowGroup, Screen, SectionHeader, Text } from '@/components/ui';
import { WriteButton } from '@/components/WriteButton';
import { useCompany } from '@/hooks/useCompany';
import { useOperation } from '@/hooks/useOperation';
import { ActiveUnitRow } from './components/ActiveUnitRow';
import { ArchivedUnitRow } from './components/ArchivedUnitRow';

export function UnitsScreen(): ReactElement {
  const { t } = useTranslation();
  const { units, activeUnits } = useCompany();
  const archivedUnits = units.filter((unit) => unit.isArchived);

  return (
    <Screen
      title={t('settings.units.title')}
      footer={
        <ReadOnlyGuard>
          <AddUnitButton />
        </ReadOnlyGuard>
      }
    >
      <OfflineBanner />
      <Text tone="secondary">{t('settings.units.intro')}</Text>
      <SectionHeader
        size="small"
        title={t('settings.units.active')}
        trailing={t('settings.units.count', { count: activeUnits.length })}
      />
      <RowGroup>
        {activeUnits.map((unit) => (
          <ActiveUnitRow key={unit.id} unit={unit} />
        ))}
      </RowGroup>
      {archivedUnits.length > 0 && (
        <>
          <SectionHeader size="small" title={t('settings.units.archived')} />
          <RowGroup>
            {archivedUnits.map((unit) => (
              <ArchivedUnitRow key={unit.id} unit={unit} />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}

function AddUnitButton(): ReactElement {
  const { t } = useTranslation();
  const addUnit = useOperation('addUnit');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <WriteButton icon="add" label={t('settings.units.add')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <NameSheet
          title={t('settings.units.new')}
          label={t('settings.units.name')}
          hint={t('settings.units.nameHint')}
          successMessage={t('settings.units.added')}
          onSave={(name) => addUnit.mutateAsync({ name })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
