import { replaceEqualDeep } from '@tanstack/react-query';
import {
  collection,
  limit,
  orderBy,
  query,
  Timestamp,
  where,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { Identified, QuerySource } from './sources';

export function buildFirestoreQuery(firestore: Firestore, source: QuerySource<Identified>): Query {
  return query(
    collection(firestore, source.path),
    ...source.where.map(([field, operator, value]) => where(field, operator, value)),
    ...source.orderBy.map(([field, direction]) => orderBy(field, direction)),
    ...(source.limit === null ? [] : [limit(source.limit)]),
  );
}

/** Drops the server's bookkeeping Timestamps, so that a row is plain JSON. */
export function convertToRow<Row extends Identified>(snapshot: QueryDocumentSnapshot): Row {
  const fields = Object.entries(snapshot.data()).filter(([, value]) => !(value instanceof Timestamp));
  // The server writes each collection with the type that its source declares.
  return { ...Object.fromEntries(fields), id: snapshot.id } as Row;
}

/** Returns `rows`, with the previous object for each unchanged row and the previous array if no row changed. */
export function reuseUnchangedRows<Row extends Identified>(previousRows: Row[] | undefined, rows: Row[]): Row[] {
  if (previousRows === undefined) return rows;

  const previousRowById = new Map(previousRows.map((row) => [row.id, row]));
  const result = rows.map((row) => replaceEqualDeep(previousRowById.get(row.id), row));
  const isUnchanged =
    result.length === previousRows.length && result.every((row, index) => row === previousRows[index]);
  return isUnchanged ? previousRows : result;
}
