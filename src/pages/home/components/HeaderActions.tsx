import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useUnreadAlerts } from '@/hooks/useUnreadAlerts';
import { usePreferencesStore } from '@/store/preferences';

export function HeaderActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { can } = useCompany();
  const { badge } = useUnreadAlerts();
  const { areAmountsHidden, toggleAmountsHidden } = usePreferencesStore();

  function openAlerts(): void {
    if (can('viewFinances')) navigation.navigate('Alerts');
    else navigation.popTo('Tabs', { screen: 'AlertsTab' });
  }

  return (
    <>
      <IconButton
        icon={areAmountsHidden ? 'eye-off-outline' : 'eye-outline'}
        label={t(areAmountsHidden ? 'home.header.showAmounts' : 'home.header.hideAmounts')}
        onPress={toggleAmountsHidden}
      />
      <IconButton
        icon="notifications-outline"
        label={badge === undefined ? t('home.header.alerts') : t('shell.unreadAlerts', { badge })}
        hasDot={badge !== undefined}
        onPress={openAlerts}
      />
    </>
  );
}
