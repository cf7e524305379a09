import { useMemo } from 'react';

import type { LiveResult } from '@/lib/queryResult';
import type { Listener } from '@/services/live/listeners';
import { createPagedListener, type PagedData } from '@/services/live/pagedListener';
import type { Identified, QuerySource } from '@/services/live/sources';

import { useIsOffline } from './useIsOffline';
import { useLiveTarget } from './useLiveTarget';

const DEFAULT_PAGE_SIZE = 30;

export interface LiveListResult<Row> extends LiveResult<Row[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Does nothing while a page is loading or after the last page. Offline, it waits for the connection. */
  loadMore(): void;
}

interface ListDescription<Row extends Identified> {
  source: QuerySource<Row>;
  pageSize: number;
}

function createListener<Row extends Identified>({ source, pageSize }: ListDescription<Row>): Listener<PagedData<Row>> {
  return createPagedListener(source, pageSize);
}

/** Pages through an ordered query. Every loaded page stays live, and an unchanged row keeps its object identity. */
export function useLiveList<Row extends Identified>(
  source: QuerySource<Row> | null,
  pageSize = DEFAULT_PAGE_SIZE,
): LiveListResult<Row> {
  const result = useLiveTarget(source && { source, pageSize }, createListener<Row>);
  const isOffline = useIsOffline();

  return useMemo(
    () => ({
      ...result,
      data: result.data?.rows,
      hasMore: result.data?.hasMore ?? false,
      isLoadingMore: !isOffline && result.error === null && result.data?.isLoadingMore === true,
    }),
    [isOffline, result],
  );
}
