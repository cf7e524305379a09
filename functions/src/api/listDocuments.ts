import { addCalendarDays, DomainError, getSaoPauloDayStart, type CompanyCollections } from '@vintem/domain';
import {
  FieldPath,
  Timestamp,
  type DocumentData,
  type OrderByDirection,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { getCollection } from '../core/references';
import { decodeCursor, encodeCursor, type Cursor } from './cursor';
import {
  getDocument,
  getUnitField,
  getUpdatedAt,
  requireVisible,
  type ApiCollectionName,
  type StoredDocument,
} from './documents';
import type { ApiContext } from './environment';
import type { ListQuery, Page } from './schemas/lists';

/**
 * A server timestamp is the time at which Firestore received the write (REQUEST_TIME in write.proto), not its commit
 * time, so a write can become visible after one with a later `updatedAt`. The delay is bounded by the client's
 * 60-second commit deadline. Each sync therefore starts this long before the previous one's first read.
 */
const SYNC_OVERLAP_MS = 120_000;

interface Ordering {
  field: 'createdAt' | 'occurredAt' | 'dueDate' | 'updatedAt';
  direction: OrderByDirection;
}

const SYNC_ORDERING: Ordering = { field: 'updatedAt', direction: 'asc' };

const ORDERING_BY_COLLECTION: Record<ApiCollectionName, Ordering> = {
  units: { field: 'createdAt', direction: 'asc' },
  devices: { field: 'createdAt', direction: 'asc' },
  sales: { field: 'createdAt', direction: 'desc' },
  receivables: { field: 'dueDate', direction: 'asc' },
  statementEntries: { field: 'occurredAt', direction: 'desc' },
};

/** Reads one page. Each parameter that ListQuery does not name is an equality filter on the field of that name. */
export async function listDocuments<Name extends ApiCollectionName>(
  context: ApiContext,
  name: Name,
  { limit, cursor: encodedCursor, ...filters }: ListQuery,
): Promise<Page<StoredDocument<CompanyCollections[Name]>>> {
  const queryId = JSON.stringify([context.company.id, name, filters]);
  const cursor = encodedCursor ? decodeCursor(context.config, encodedCursor, queryId) : null;
  const ordering = filters.updatedAfter ? SYNC_ORDERING : ORDERING_BY_COLLECTION[name];

  const unitQuery = await queryUnits(context, name, filters.unitId);
  const query = applyFilters(unitQuery, ordering, filters)
    .orderBy(ordering.field, ordering.direction)
    .orderBy(FieldPath.documentId(), ordering.direction);
  const result = await (cursor ? startAfterCursor(query, cursor) : query).limit(limit + 1).get();

  const snapshots = result.docs.slice(0, limit);
  const last = result.size > limit ? snapshots.at(-1) : undefined;
  const firstPageReadMs = cursor?.firstPageReadMs ?? result.readTime.toMillis();
  return {
    object: 'list',
    data: snapshots.map((snapshot) => requireVisible(context, name, snapshot, null)),
    hasMore: last !== undefined,
    nextCursor: last
      ? encodeCursor(context.config, { sortValue: getSortValue(last, ordering), id: last.id, firstPageReadMs }, queryId)
      : null,
    nextUpdatedAfter: new Date(firstPageReadMs - SYNC_OVERLAP_MS).toISOString(),
  };
}

export function mapPage<T, Resource>(
  page: Page<StoredDocument<T>>,
  toResource: (data: T, updatedAt: string) => Resource,
): Page<Resource> {
  return { ...page, data: page.data.map(({ data, updatedAt }) => toResource(data, updatedAt)) };
}

/** The documents of `unitId`, or of all the key's units. */
export async function queryUnits<Name extends ApiCollectionName>(
  context: ApiContext,
  name: Name,
  unitId?: string,
): Promise<Query<CompanyCollections[Name]>> {
  if (unitId) await getDocument(context, 'units', unitId, 'unitId');
  const unitIds = unitId ? [unitId] : context.apiKey.unitIds;
  const collection = getCollection(context, context.company.id, name);
  return unitIds ? collection.where(getUnitField(name), 'in', unitIds) : collection;
}

function applyFilters<T>(unitQuery: Query<T>, ordering: Ordering, filters: Omit<ListQuery, 'limit'>): Query<T> {
  const { updatedAfter, unitId, from, to, ...equalities } = filters;
  if (updatedAfter) {
    // An item that changed so as to leave a filter would never be reported.
    const param = Object.keys(filters).find((key) => key !== 'updatedAfter' && key !== 'unitId');
    if (param)
      throw new DomainError('invalidRequest', { message: `${param} does not combine with updatedAfter`, param });
    // Replies give `updatedAt` in whole milliseconds, so the comparison has that precision too.
    return unitQuery.where('updatedAt', '>=', Timestamp.fromMillis(Date.parse(updatedAfter) + 1));
  }
  if (from && to && from > to) {
    throw new DomainError('invalidRequest', { message: `to (${to}) precedes from (${from})`, param: 'to' });
  }

  const getDayStart = (date: string): string =>
    ordering.field === 'dueDate' ? date : getSaoPauloDayStart(date).toISOString();
  let query = unitQuery;
  for (const [field, value] of Object.entries(equalities)) query = query.where(field, '==', value);
  if (from) query = query.where(ordering.field, '>=', getDayStart(from));
  if (to) query = query.where(ordering.field, '<', getDayStart(addCalendarDays(to, 1)));
  return query;
}

function getSortValue(snapshot: QueryDocumentSnapshot<DocumentData>, { field }: Ordering): Cursor['sortValue'] {
  if (field !== 'updatedAt') return String(snapshot.get(field));
  const { seconds, nanoseconds } = getUpdatedAt(snapshot);
  return [seconds, nanoseconds];
}

function startAfterCursor<T>(query: Query<T>, { sortValue, id }: Cursor): Query<T> {
  return query.startAfter(typeof sortValue === 'string' ? sortValue : new Timestamp(...sortValue), id);
}
