import { DomainError, hasUnitAccess, type CompanyCollections } from '@vintem/domain';
import { Timestamp, type DocumentData, type DocumentSnapshot } from 'firebase-admin/firestore';
import { getCollection, readAll } from '../core/references';
import type { ApiContext } from './environment';

const UNIT_FIELD_BY_COLLECTION = {
  units: 'id',
  devices: 'unitId',
  sales: 'unitId',
  receivables: 'unitId',
  statementEntries: 'unitId',
} as const;

export type ApiCollectionName = keyof typeof UNIT_FIELD_BY_COLLECTION;

export interface StoredDocument<T> {
  data: T;
  updatedAt: string;
}

export function getUnitField(name: ApiCollectionName): string {
  return UNIT_FIELD_BY_COLLECTION[name];
}

export function getUpdatedAt(snapshot: DocumentSnapshot<DocumentData>): Timestamp {
  const updatedAt: unknown = snapshot.get('updatedAt');
  if (updatedAt instanceof Timestamp) return updatedAt;
  throw new TypeError(`${snapshot.ref.path} has no updatedAt timestamp`);
}

export async function getDocument<Name extends ApiCollectionName>(
  context: ApiContext,
  name: Name,
  id: string,
  param = 'id',
): Promise<StoredDocument<CompanyCollections[Name]>> {
  const snapshot = await getCollection(context, context.company.id, name).doc(id).get();
  return requireVisible(context, name, snapshot, param);
}

export async function getDocuments<Name extends ApiCollectionName>(
  context: ApiContext,
  name: Name,
  ids: string[],
  param: string,
): Promise<StoredDocument<CompanyCollections[Name]>[]> {
  const collection = getCollection(context, context.company.id, name);
  const snapshots = await readAll(
    context,
    ids.map((id) => collection.doc(id)),
  );
  return snapshots.map((snapshot) => requireVisible(context, name, snapshot, param));
}

/** A document outside the key's units gets the same error as a missing one. */
export function requireVisible<T extends DocumentData>(
  context: ApiContext,
  name: ApiCollectionName,
  snapshot: DocumentSnapshot<T>,
  param: string | null,
): StoredDocument<T> {
  const data = snapshot.data();
  if (!data || !hasUnitAccess(context.actor, data[getUnitField(name)])) {
    throw new DomainError('notFound', { message: `No such ID in ${name}: ${snapshot.id}`, param });
  }
  return { data, updatedAt: getUpdatedAt(snapshot).toDate().toISOString() };
}
