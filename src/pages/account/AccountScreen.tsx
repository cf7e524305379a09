import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Icon, ListRow, RowGroup, Screen, SectionHeader, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { LOCK_TIMEOUT_MINUTES } from '@/services/core/sessionLock';

import { DataExportRow } from './components/DataExportRow';
import { ProfileCard } from './components/ProfileCard';
import { SignOutEverywhereRow } from './components/SignOutEverywhereRow';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen title={t('account.title')}>
      <OfflineBanner />
      <ProfileCard />
      <SectionHeader size="small" title={t('account.security.title')} />
      <RowGroup>
        <MenuRow
          icon="key-outline"
          title={t('account.changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SignOutEverywhereRow />
      </RowGroup>
      <Text variant="caption" tone="secondary" className="-mt-1.5">
        {t('account.security.lockNote', { minutes: LOCK_TIMEOUT_MINUTES })}
      </Text>
      <SectionHeader size="small" title={t('account.data.title')} />
      <RowGroup>
        <DataExportRow />
        <MenuRow
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          leading={<Icon name="trash-outline" size={22} tone="negative" />}
          title={t('account.deleteAccount.title')}
          titleTone="negative"
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
