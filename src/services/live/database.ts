import {
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  runTransaction,
  startAfter,
  type Firestore,
} from 'firebase/firestore';

import type { Connection } from '@/services/core/connection';

import { buildFirestoreQuery, convertToRow } from './firestoreQuery';
import type { DocumentSource, Identified, QuerySource } from './sources';

const DEFAULT_PAGE_SIZE = 500;

/** One-off access that always goes to the server. Every method rejects with a DomainError. */
export interface Database {
  readDocument<Row extends Identified>(source: DocumentSource<Row>): Promise<Row | null>;
  readQuery<Row extends Identified>(source: QuerySource<Row>): Promise<Row[]>;
  /** Yields each non-empty page, and reads the next one only when the caller asks for it. */
  readPages<Row extends Identified>(source: QuerySource<Row>, pageSize?: number): AsyncGenerator<Row[]>;
  /** Sets the same fields on each document, atomically. */
  updateDocuments<Row extends Identified>(sources: DocumentSource<Row>[], fields: Partial<Row>): Promise<void>;
}

export function createDatabase(firestore: Firestore, { sendRequest }: Connection): Database {
  async function* readPages<Row extends Identified>(
    source: QuerySource<Row>,
    pageSize = DEFAULT_PAGE_SIZE,
  ): AsyncGenerator<Row[]> {
    const firstPageQuery = buildFirestoreQuery(firestore, { ...source, limit: pageSize });
    let pageQuery = firstPageQuery;
    while (true) {
      const { docs } = await sendRequest(() => getDocsFromServer(pageQuery));
      if (docs.length > 0) yield docs.map(convertToRow<Row>);
      if (docs.length < pageSize) return;
      pageQuery = query(firstPageQuery, startAfter(docs.at(-1)));
    }
  }

  return {
    async readDocument<Row extends Identified>(source: DocumentSource<Row>) {
      const snapshot = await sendRequest(() => getDocFromServer(doc(firestore, source.path)));
      return snapshot.exists() ? convertToRow<Row>(snapshot) : null;
    },
    async readQuery<Row extends Identified>(source: QuerySource<Row>) {
      const snapshot = await sendRequest(() => getDocsFromServer(buildFirestoreQuery(firestore, source)));
      return snapshot.docs.map(convertToRow<Row>);
    },
    readPages,
    // A transaction fails without a connection, whereas updateDoc and writeBatch would queue the write.
    updateDocuments: (sources, fields: object) =>
      sendRequest(() =>
        runTransaction(
          firestore,
          async (transaction) => sources.forEach(({ path }) => transaction.update(doc(firestore, path), fields)),
          { maxAttempts: 1 },
        ),
      ),
  };
}
