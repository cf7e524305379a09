import {
  DomainError,
  type Company,
  type CompanyCollectionName,
  type CompanyCollections,
  type User,
} from '@vintem/domain';
import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
} from 'firebase-admin/firestore';

type FirestoreContext = { firestore: Firestore };

// Firestore is schemaless, so this file is where stored data gets its declared type. Only the server writes it.

/** A collection that firestore.rules closes to every client. `path` may name a subcollection. */
export function getPrivateCollection<T extends DocumentData>(
  context: FirestoreContext,
  path: string,
): CollectionReference<T> {
  return context.firestore.collection(path) as CollectionReference<T>;
}

export function getUsers(context: FirestoreContext): CollectionReference<User> {
  return context.firestore.collection('users') as CollectionReference<User>;
}

export function getCompanies(context: FirestoreContext): CollectionReference<Company> {
  return context.firestore.collection('companies') as CollectionReference<Company>;
}

export function getCollection<Name extends CompanyCollectionName>(
  context: FirestoreContext,
  companyId: string,
  name: Name,
): CollectionReference<CompanyCollections[Name]> {
  return getCompanies(context).doc(companyId).collection(name) as CollectionReference<CompanyCollections[Name]>;
}

/** The collection across all companies. */
export function getCollectionGroup<Name extends CompanyCollectionName>(
  context: FirestoreContext,
  name: Name,
): Query<CompanyCollections[Name]> {
  return context.firestore.collectionGroup(name) as Query<DocumentData> as Query<CompanyCollections[Name]>;
}

type Snapshots<References> = {
  [Index in keyof References]: References[Index] extends DocumentReference<infer T> ? DocumentSnapshot<T> : never;
};

/** Reads the documents in one round trip, as of one instant. */
export async function readAll<const References extends readonly DocumentReference<DocumentData>[]>(
  context: FirestoreContext,
  references: References,
): Promise<Snapshots<References>> {
  const snapshots = references.length === 0 ? [] : await context.firestore.getAll(...references);
  return snapshots as Snapshots<References>;
}

/** Throws `notFound` for a missing document. */
export function requireData<T extends DocumentData>(snapshot: DocumentSnapshot<T>): T {
  const data = snapshot.data();
  if (data) return data;
  throw new DomainError('notFound', { message: `No document ${snapshot.id} in ${snapshot.ref.parent.id}` });
}
