import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

/** Reads the query's documents with a cursor, holding one page at a time. */
export async function* readPages<T extends DocumentData>(
  query: Query<T>,
  pageSize = 200,
): AsyncGenerator<QueryDocumentSnapshot<T>[]> {
  let page = (await query.limit(pageSize).get()).docs;
  while (page.length > 0) {
    yield page;
    if (page.length < pageSize) return;
    page = (await query.startAfter(page.at(-1)).limit(pageSize).get()).docs;
  }
}
