import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment, type RulesTestContext } from '@firebase/rules-unit-testing';
import type { CompanyCollectionName, Permission, Role } from '@vintem/domain';
import { setLogLevel } from 'firebase/firestore';
import { afterAll } from 'vitest';
import { LOOPBACK, PORTS } from '../../dev/stack/settings';

export type Client = ReturnType<RulesTestContext['firestore']>;

export const COMPANY_PATH = 'companies/aurora';
export const MEMBER_UNIT_IDS = ['north', 'south'];
export const FOREIGN_UNIT_ID = 'west';

interface ReadAccess {
  permission: Permission;
  /** `unit`: a member reads only the documents of their units. `recipient`: only those addressed to them. */
  scope: 'company' | 'unit' | 'recipient';
}

/** A collection added to CompanyCollections is a type error here until it is covered. */
const READ_ACCESS: Record<CompanyCollectionName, ReadAccess> = {
  members: { permission: 'manageMembers', scope: 'company' },
  invitations: { permission: 'manageMembers', scope: 'company' },
  units: { permission: 'viewSales', scope: 'unit' },
  devices: { permission: 'viewSales', scope: 'unit' },
  alerts: { permission: 'viewSales', scope: 'recipient' },
  auditEvents: { permission: 'viewAuditLog', scope: 'company' },
  feeRules: { permission: 'viewFinances', scope: 'company' },
  sales: { permission: 'viewSales', scope: 'unit' },
  saleFees: { permission: 'viewFinances', scope: 'unit' },
  salesSummaries: { permission: 'viewSales', scope: 'unit' },
  receivables: { permission: 'viewFinances', scope: 'unit' },
  receivableSummaries: { permission: 'viewFinances', scope: 'unit' },
  statementEntries: { permission: 'viewFinances', scope: 'unit' },
  ledgerSummaries: { permission: 'viewFinances', scope: 'unit' },
  balances: { permission: 'viewFinances', scope: 'unit' },
  closingBalances: { permission: 'viewFinances', scope: 'unit' },
  withdrawals: { permission: 'viewFinances', scope: 'unit' },
  billPayments: { permission: 'viewFinances', scope: 'unit' },
  saleRefunds: { permission: 'viewFinances', scope: 'unit' },
  savedBills: { permission: 'viewFinances', scope: 'unit' },
  apiKeys: { permission: 'manageIntegrations', scope: 'company' },
  webhookEndpoints: { permission: 'manageIntegrations', scope: 'company' },
  webhookDeliveries: { permission: 'manageIntegrations', scope: 'company' },
};

export const COLLECTIONS = Object.entries(READ_ACCESS).map(([name, access]) => ({ name, ...access }));

/** The field that holds a document's unit. */
export function getUnitField(collectionName: string): string {
  return collectionName === 'units' ? 'id' : 'unitId';
}

/** Resolves to false when the rules deny `request`, and rejects on any other failure. */
export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'permission-denied') return false;
    throw error;
  }
}

/**
 * Each role has a user whose UID is the role's name. A unit-scoped collection has a document named after each unit and
 * `company-wide`, `alerts` has one named after each recipient, and every other collection has `sample`.
 */
function buildDocuments(): Record<string, object> {
  const documents: Record<string, object> = { [COMPANY_PATH]: { status: 'active' }, 'companies/other': {} };
  const addUser = (id: string, companyPath: string, role: Role) => {
    documents[`users/${id}`] = { id, name: 'Ana', email: 'ana@example.com', language: 'pt-BR', sessionVersion: 2 };
    documents[`${companyPath}/members/${id}`] = { id, role, unitIds: role === 'owner' ? [] : MEMBER_UNIT_IDS };
    documents[`${COMPANY_PATH}/alerts/${id}`] = { recipientId: id, read: false };
  };
  for (const role of ['owner', 'manager', 'operator'] as const) addUser(role, COMPANY_PATH, role);
  addUser('outsider', 'companies/other', 'owner');

  for (const { name, scope } of COLLECTIONS) {
    const path = `${COMPANY_PATH}/${name}`;
    if (scope === 'company') documents[`${path}/sample`] = { id: 'sample' };
    if (scope !== 'unit') continue;
    for (const unitId of [...MEMBER_UNIT_IDS, FOREIGN_UNIT_ID]) {
      documents[`${path}/${unitId}`] = { [getUnitField(name)]: unitId };
    }
    documents[`${path}/company-wide`] = { [getUnitField(name)]: null };
  }
  return documents;
}

/** Loads firestore.rules and the documents into a project of the test file's own. */
export async function setUpRules() {
  // The SDK logs each denied write, and these tests cause hundreds.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { host: LOOPBACK, port: PORTS.firestore, rules: await readFile('firestore.rules', 'utf8') },
  });
  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
  });

  /** Writes as the server does. A null value deletes the document. */
  function writeDocuments(documents: Record<string, object | null>): Promise<void> {
    return environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      const batch = firestore.batch();
      for (const [path, data] of Object.entries(documents)) {
        if (data) batch.set(firestore.doc(path), data);
        else batch.delete(firestore.doc(path));
      }
      await batch.commit();
    });
  }

  function signIn(uid: string, claims: object = { codeVerified: true, sessionVersion: 2 }): Client {
    return environment.authenticatedContext(uid, { ...claims }).firestore();
  }

  await writeDocuments(buildDocuments());
  const clients: Record<Role, Client> = {
    owner: signIn('owner'),
    manager: signIn('manager'),
    operator: signIn('operator'),
  };
  return { clients, signIn, writeDocuments, anonymousClient: environment.unauthenticatedContext().firestore() };
}
