import {
  endAt,
  limit,
  onSnapshot,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import { buildFirestoreQuery, convertToRow, reuseUnchangedRows } from './firestoreQuery';
import { LISTEN_OPTIONS, type Listener, type Observer, type Subscription } from './listeners';
import type { Identified, QuerySource } from './sources';

export interface PagedData<Row> {
  rows: Row[];
  hasMore: boolean;
  isLoadingMore: boolean;
}

interface Page<Row> {
  /** The base query from this page's start cursor on. */
  openEndedQuery: Query;
  /** Null until the first snapshot. */
  rows: Row[] | null;
  lastDocument: QueryDocumentSnapshot | undefined;
  close(): void;
}

/**
 * Only the last page has a limit. Loading the next one pins it between two cursors, so the pages always partition
 * the sort order: an inserted row grows its page and pushes no row into a gap.
 */
function openPages<Row extends Identified>(
  baseQuery: Query,
  pageSize: number,
  observer: Observer<PagedData<Row>>,
): Subscription {
  const pages: Page<Row>[] = [];
  let isInSync = false;
  let isLoadRequested = false;

  function reportData(): void {
    const lastPageRows = pages.at(-1)?.rows ?? null;
    // A row that moves between pages is in both until both listeners have fired.
    const rowById = new Map(pages.flatMap((page) => page.rows ?? []).map((row) => [row.id, row]));
    observer.onData((previousData) => ({
      rows: reuseUnchangedRows(previousData?.rows, [...rowById.values()]),
      hasMore: lastPageRows === null || lastPageRows.length === pageSize,
      isLoadingMore: lastPageRows === null,
    }));
  }

  function listenToPage(page: Page<Row>, pageQuery: Query): void {
    page.close();
    page.close = onSnapshot(
      pageQuery,
      LISTEN_OPTIONS,
      (snapshot) => {
        if (snapshot.metadata.fromCache) {
          // A later page starts from the cache while the first page is still in sync.
          if (page !== pages[0]) return;
          isInSync = false;
          return observer.onOutOfSync();
        }
        isInSync = true;
        page.rows = snapshot.docs.map(convertToRow<Row>);
        page.lastDocument = snapshot.docs.at(-1);
        reportData();
        if (isLoadRequested) loadMore();
      },
      observer.onError,
    );
  }

  function addPage(openEndedQuery: Query): void {
    const page: Page<Row> = { openEndedQuery, rows: null, lastDocument: undefined, close: () => {} };
    pages.push(page);
    listenToPage(page, query(openEndedQuery, limit(pageSize)));
  }

  function loadMore(): void {
    const lastPage = pages.at(-1);
    if (pages.length > 1 && lastPage?.rows === null) return;
    // A list reports its end once, which may happen offline or while it shows its stored copy.
    isLoadRequested = !isInSync;
    if (isLoadRequested || lastPage?.lastDocument === undefined || lastPage.rows?.length !== pageSize) return;

    const cursor = lastPage.lastDocument;
    listenToPage(lastPage, query(lastPage.openEndedQuery, endAt(cursor)));
    addPage(query(baseQuery, startAfter(cursor)));
    reportData();
  }

  addPage(baseQuery);
  return { loadMore, close: () => pages.forEach((page) => page.close()) };
}

export function createPagedListener<Row extends Identified>(
  source: QuerySource<Row>,
  pageSize: number,
): Listener<PagedData<Row>> {
  return {
    open: (firestore, observer) =>
      openPages(buildFirestoreQuery(firestore, { ...source, limit: null }), pageSize, observer),
    getStoredData: ({ rows, hasMore }) => ({
      rows: rows.slice(0, pageSize),
      hasMore: hasMore || rows.length > pageSize,
      isLoadingMore: false,
    }),
  };
}
