import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOffline } from '@/hooks/useIsOffline';
import { hasErrorCode } from '@/lib/hasErrorCode';
import type { QueryResult } from '@/lib/queryResult';

import { Banner, EmptyState, ErrorState } from './ui';

interface QueryBoundaryProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  /** Shown for an empty array, or a missing document. Without it, an empty array goes to `children`. */
  empty?: ReactNode;
  children: (data: NonNullable<Data>) => ReactNode;
}

export function QueryBoundary<Data>({ query, skeleton, empty, children }: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data, error } = query;

  if (data === undefined) return error !== null || isOffline ? <QueryFailure query={query} /> : skeleton;
  if (data === null) return empty ?? <ErrorState message={t('errors.notFound')} />;

  const isEmpty = empty !== undefined && Array.isArray(data) && data.length === 0;
  return (
    <>
      {error !== null && (
        <Banner tone="warning" icon="refresh" message={t('shell.staleData')} onPress={() => query.refetch()} />
      )}
      {isEmpty ? empty : children(data)}
    </>
  );
}

/** Explains why a query has no data: its error, or else that the app is offline with nothing stored. */
export function QueryFailure({ query }: { query: QueryResult<unknown> }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const retry = (): void => void query.refetch();

  if (query.error !== null && !hasErrorCode(query.error, 'offline')) {
    return <ErrorState message={getErrorMessage(query.error)} onRetry={retry} />;
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={t('shell.offline.nothingStoredTitle')}
      message={t('shell.offline.nothingStoredMessage')}
      action={{ label: t('common.actions.retry'), onPress: retry }}
    />
  );
}
