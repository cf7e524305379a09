import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useAppServices } from '@/hooks/useAppServices';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { QueryResult } from '@/lib/queryResult';

import { QueryFailure } from './QueryBoundary';
import { Button, Logo, Screen } from './ui';

/** Shown while the session's documents load, or when `query` cannot load them. */
export function StartupScreen({ query }: { query?: QueryResult<unknown> }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { session } = useAppServices();
  const isOffline = useIsOffline();

  if (query && (query.error !== null || isOffline)) {
    return (
      <Screen header="none" footer={<Button variant="ghost" label={t('shell.signOut')} onPress={session.signOut} />}>
        <QueryFailure query={query} />
      </Screen>
    );
  }
  return (
    <View className="flex-1 items-center justify-center gap-6 bg-background">
      <Logo size={64} />
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
    </View>
  );
}
