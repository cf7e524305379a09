import { AggregateField, type DocumentData, type Query } from 'firebase-admin/firestore';
import type { ServerContext } from './context';

/** Firestore bills an aggregation one read for each 1,000 documents that it covers. */
export interface Aggregator {
  sumField: <T extends DocumentData>(query: Query<T>, field: keyof T & string) => Promise<number>;
  countDocuments: (query: Query<DocumentData>) => Promise<number>;
  listDocuments: <T extends DocumentData>(query: Query<T>) => Promise<T[]>;
}

/** Every read of `aggregate` sees the database as of one instant. The transaction is read only, so it holds no lock. */
export function runAggregations<Result>(
  context: ServerContext,
  aggregate: (aggregator: Aggregator) => Promise<Result>,
): Promise<Result> {
  return context.firestore.runTransaction(
    (transaction) =>
      aggregate({
        sumField: async (query, field) =>
          (await transaction.get(query.aggregate({ sum: AggregateField.sum(field) }))).data().sum,
        countDocuments: async (query) => (await transaction.get(query.count())).data().count,
        listDocuments: async (query) => (await transaction.get(query)).docs.map((snapshot) => snapshot.data()),
      }),
    { readOnly: true },
  );
}
