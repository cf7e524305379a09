import { getSaoPauloDate } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppServices } from '@/hooks/useAppServices';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useToday } from '@/hooks/useNow';

import { Banner } from './ui';

interface OfflineBannerProps {
  /** The `updatedAt` of the screen's query. Without it, the banner gives the time of the last connection. */
  updatedAt?: string | null;
}

/** Renders nothing while online. */
export function OfflineBanner({ updatedAt }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime, formatRelativeDateTime } = useDateFormat();
  const today = useToday();
  const isOffline = useIsOffline();
  const lastSyncedAt = useStore(useAppServices().connection.store, (state) => state.lastSyncedAt);

  function getMessage(instant: string | null): string {
    if (instant === null) return t('shell.offline.banner');
    return getSaoPauloDate(new Date(instant)) === today
      ? t('shell.offline.updatedToday', { time: formatTime(instant) })
      : t('shell.offline.updatedEarlier', { dateTime: formatRelativeDateTime(instant) });
  }

  if (!isOffline) return null;
  return (
    <Banner icon="cloud-offline-outline" message={getMessage(updatedAt === undefined ? lastSyncedAt : updatedAt)} />
  );
}
