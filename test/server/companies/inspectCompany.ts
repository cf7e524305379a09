import type { AlertKind, AuditAction, AuditEvent } from '@vintem/domain';
import type { CollectionReference } from 'firebase-admin/firestore';
import type { LocalServer } from '../../support/LocalServer';
import type { TestCompany } from '../../support/TestCompany';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

export async function listAuditEvents(company: TestCompany, action: AuditAction): Promise<AuditEvent[]> {
  return (await company.list('auditEvents')).filter((event) => event.action === action);
}

/** Sorted, with one item for each alert. */
export async function listAlertRecipientIds(company: TestCompany, kind: AlertKind): Promise<string[]> {
  const alerts = (await company.list('alerts')).filter((alert) => alert.content.kind === kind);
  return alerts.map((alert) => alert.recipientId).sort();
}

/** Every document of the server's project, private ones included, by path. Each holds its `updatedAt`. */
export async function dumpFirestore(server: LocalServer): Promise<Record<string, unknown>> {
  return dumpCollections(await server.context.firestore.listCollections());
}

/** The company's subcollections and its own document, by path. */
export async function dumpCompany(company: TestCompany): Promise<Record<string, unknown>> {
  const reference = company.server.context.firestore.doc(`companies/${company.id}`);
  return {
    [reference.path]: await company.getCompany(),
    ...(await dumpCollections(await reference.listCollections())),
  };
}

async function dumpCollections(collections: CollectionReference[]): Promise<Record<string, unknown>> {
  const documents: Record<string, unknown> = {};
  for (const collection of collections) {
    for (const snapshot of (await collection.get()).docs) {
      documents[snapshot.ref.path] = snapshot.data();
      if (collection.id !== 'companies') continue;
      Object.assign(documents, await dumpCollections(await snapshot.ref.listCollections()));
    }
  }
  return documents;
}
