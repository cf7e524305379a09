import { getSaoPauloDate, type AuditEvent } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ChipBar, EmptyState, FilterChip, GroupedList, ListSkeleton, Screen } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLiveList } from '@/hooks/useLiveList';
import { getAuditEventsQuery } from '@/services/audit';

import { auditCategories, getCategoryIcon, listCategoryActions, type AuditCategory } from './auditCategories';
import type { AuditActor } from './auditText';
import { ActorFilterChip } from './components/ActorFilterChip';
import { AuditEventRow } from './components/AuditEventRow';

function renderEvent(event: AuditEvent): ReactElement {
  return <AuditEventRow event={event} />;
}

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDayHeader } = useDateFormat();
  const { company } = useCompany();
  const [actor, setActor] = useState<AuditActor | null>(null);
  const [category, setCategory] = useState<AuditCategory | null>(null);
  const filters = { userId: actor?.userId, actions: category === null ? undefined : listCategoryActions(category) };
  const eventsQuery = useLiveList(getAuditEventsQuery(company.id, filters));

  function clearFilters(): void {
    setActor(null);
    setCategory(null);
  }

  return (
    <Screen
      title={t('audit.title')}
      isScrollable={false}
      toolbar={
        <ChipBar>
          <ActorFilterChip value={actor} onChange={setActor} loadedActors={eventsQuery.data ?? []} />
          <FilterChip
            label={t('audit.filters.action')}
            allLabel={t('audit.filters.allActions')}
            options={auditCategories.map((value) => ({
              value,
              label: t(`audit.categories.${value}`),
              icon: getCategoryIcon(value),
            }))}
            value={category}
            onChange={setCategory}
          />
        </ChipBar>
      }
    >
      <OfflineBanner updatedAt={eventsQuery.updatedAt} />
      <QueryBoundary
        query={eventsQuery}
        skeleton={<ListSkeleton hasHeader />}
        empty={<AuditEmptyState hasFilters={actor !== null || category !== null} onClearFilters={clearFilters} />}
      >
        {(events) => (
          <GroupedList
            key={JSON.stringify(filters)}
            items={events}
            getKey={(event) => event.id}
            renderItem={renderEvent}
            getGroupKey={(event) => getSaoPauloDate(new Date(event.at))}
            getGroupTitle={formatDayHeader}
            onEndReached={eventsQuery.loadMore}
            isLoadingMore={eventsQuery.isLoadingMore}
            onRefresh={eventsQuery.refetch}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function AuditEmptyState(props: { hasFilters: boolean; onClearFilters: () => void }): ReactElement {
  const { t } = useTranslation();

  if (!props.hasFilters) {
    return <EmptyState icon="time-outline" title={t('audit.empty.title')} message={t('audit.empty.message')} />;
  }
  return (
    <EmptyState
      icon="search-outline"
      title={t('audit.noMatch.title')}
      message={t('audit.noMatch.message')}
      action={{ label: t('common.actions.clearFilters'), onPress: props.onClearFilters }}
    />
  );
}
