import { useRoute } from '@react-navigation/native';
import { getSaoPauloDate, type Alert } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { EmptyState, GroupedList, ListSkeleton, Screen, SegmentedControl } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLiveList } from '@/hooks/useLiveList';
import type { AppRoute } from '@/navigation/types';
import { getAlertsQuery, getUnreadAlertsQuery } from '@/services/alerts';

import { AlertRow } from './components/AlertRow';
import { MarkAllReadButton } from './components/MarkAllReadButton';

const ALERT_FILTERS = ['all', 'unread'] as const;
type AlertFilter = (typeof ALERT_FILTERS)[number];

function renderAlert(alert: Alert): ReactElement {
  return <AlertRow alert={alert} />;
}

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const route = useRoute<AppRoute<'Alerts' | 'AlertsTab'>>();
  const { formatDayHeader } = useDateFormat();
  const { member } = useCompany();
  const [filter, setFilter] = useState<AlertFilter>('all');
  const alertsQuery = useLiveList(filter === 'all' ? getAlertsQuery(member) : getUnreadAlertsQuery(member));

  return (
    <Screen
      header={route.name === 'AlertsTab' ? 'large' : 'back'}
      title={t('alerts.title')}
      headerActions={<MarkAllReadButton />}
      isScrollable={false}
      toolbar={
        <SegmentedControl
          options={ALERT_FILTERS.map((value) => ({ value, label: t(`alerts.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <OfflineBanner updatedAt={alertsQuery.updatedAt} />
      <QueryBoundary
        query={alertsQuery}
        skeleton={<ListSkeleton hasHeader />}
        empty={<AlertsEmptyState filter={filter} onShowAll={() => setFilter('all')} />}
      >
        {(alerts) => (
          <GroupedList
            key={filter}
            items={alerts}
            getKey={(alert) => alert.id}
            renderItem={renderAlert}
            getGroupKey={(alert) => getSaoPauloDate(new Date(alert.createdAt))}
            getGroupTitle={formatDayHeader}
            onEndReached={alertsQuery.loadMore}
            isLoadingMore={alertsQuery.isLoadingMore}
            onRefresh={alertsQuery.refetch}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function AlertsEmptyState({ filter, onShowAll }: { filter: AlertFilter; onShowAll: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (filter === 'unread') {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={t('alerts.noUnread.title')}
        message={t('alerts.noUnread.message')}
        action={{ label: t('alerts.noUnread.action'), onPress: onShowAll }}
      />
    );
  }
  return (
    <EmptyState
      icon="notifications-outline"
      title={t('alerts.empty.title')}
      message={t('alerts.empty.message')}
      action={{ label: t('alerts.empty.action'), onPress: () => navigation.popTo('Tabs', { screen: 'Sales' }) }}
    />
  );
}
