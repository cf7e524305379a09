import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useUnreadAlerts } from '@/hooks/useUnreadAlerts';
import { usePreferencesStore } from '@/store/preferences';

import { useOpenAlerts } from '../hooks/useOpenAlerts';

export function HeaderActions(): ReactElement {
  const { t } = useTranslation();
  const openAlerts = useOpenAlerts();
  const { badge } = useUnreadAlerts();
  const { areAmountsHidden, toggleAmountsHidden } = usePreferencesStore();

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
