import { replaceEqualDeep } from '@tanstack/react-query';
import { doc, onSnapshot, type Firestore } from 'firebase/firestore';

import { buildFirestoreQuery, convertToRow, reuseUnchangedRows } from './firestoreQuery';
import type { DocumentSource, Identified, QuerySource } from './sources';

/** Without metadata changes, a listener is not told when it loses or regains the server. */
export const LISTEN_OPTIONS = { includeMetadataChanges: true };

export interface Observer<Data> {
  /** Reports data that the server has confirmed. `update` receives the data shown so far. */
  onData(update: (previousData: Data | undefined) => Data): void;
  /** Replaces a snapshot from Firestore's cache, which may be empty or partial. */
  onOutOfSync(): void;
  onError(error: unknown): void;
}

export interface Subscription {
  close(): void;
  loadMore?(): void;
}

export interface Listener<Data> {
  open(firestore: Firestore, observer: Observer<Data>): Subscription;
  /** Returns the part of `data` to store. The default is all of it. */
  getStoredData?(data: Data): Data;
}

export function createDocumentListener<Row extends Identified>(source: DocumentSource<Row>): Listener<Row | null> {
  return {
    open: (firestore, observer) => ({
      close: onSnapshot(
        doc(firestore, source.path),
        LISTEN_OPTIONS,
        (snapshot) => {
          if (snapshot.metadata.fromCache) return observer.onOutOfSync();
          observer.onData((previousRow) =>
            snapshot.exists() ? replaceEqualDeep(previousRow, convertToRow<Row>(snapshot)) : null,
          );
        },
        observer.onError,
      ),
    }),
  };
}

export function createQueryListener<Row extends Identified>(source: QuerySource<Row>): Listener<Row[]> {
  return {
    open: (firestore, observer) => ({
      close: onSnapshot(
        buildFirestoreQuery(firestore, source),
        LISTEN_OPTIONS,
        (snapshot) => {
          if (snapshot.metadata.fromCache) return observer.onOutOfSync();
          observer.onData((previousRows) => reuseUnchangedRows(previousRows, snapshot.docs.map(convertToRow<Row>)));
        },
        observer.onError,
      ),
    }),
  };
}
