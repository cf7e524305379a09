import type { CompanyCollectionName, EntryKind, Receivable, StatementEntry } from '@vintem/domain';
import { vi } from 'vitest';
import { AtomicWrite } from '../../../functions/src/core/atomicWrite';
import type { TestCompany } from '../../support/TestCompany';

/** Fee 11,97 and three receivables of 96,01, due on 2027-01-12, 02-11 and 03-15 if sold at TEST_START. */
export const CREDIT_SALE = { method: 'credit', installments: 3, grossCents: 30_000 } as const;
export const FIRST_DUE_INSTANT = '2027-01-12T15:00:00.000Z';
export const LAST_DUE_INSTANT = '2027-03-15T15:00:00.000Z';

const WRITTEN_COLLECTIONS: CompanyCollectionName[] = [
  'sales',
  'saleFees',
  'receivables',
  'statementEntries',
  'salesSummaries',
  'receivableSummaries',
  'ledgerSummaries',
  'balances',
  'alerts',
  'auditEvents',
];

/** Every document that an event can write, with its commit time: equal results mean that nothing was written. */
export function readAllDocuments(company: TestCompany): Promise<object[][]> {
  return Promise.all(WRITTEN_COLLECTIONS.map((name) => company.list(name)));
}

export async function listReceivables(company: TestCompany, saleId: string): Promise<Receivable[]> {
  const receivables = (await company.list('receivables')).filter((receivable) => receivable.saleId === saleId);
  return receivables.sort((first, second) => first.installmentNo - second.installmentNo);
}

export async function listReceivableStatuses(company: TestCompany, saleId: string): Promise<string[]> {
  return (await listReceivables(company, saleId)).map((receivable) => receivable.status);
}

/** In the statement's order: by occurredAt, then ID, descending. */
export async function listEntries(company: TestCompany, saleId: string): Promise<StatementEntry[]> {
  const entries = (await company.list('statementEntries')).filter((entry) => entry.refId === saleId);
  return entries.sort((first, second) => (first.occurredAt + first.id < second.occurredAt + second.id ? 1 : -1));
}

/** Each entry as its kind, amountCents, receivableDeltaCents and availableDeltaCents. */
export async function listEntryRows(
  company: TestCompany,
  saleId: string,
): Promise<[EntryKind, number, number, number][]> {
  const entries = await listEntries(company, saleId);
  return entries.map((entry) => [entry.kind, entry.amountCents, entry.receivableDeltaCents, entry.availableDeltaCents]);
}

export async function listAlertKinds(company: TestCompany): Promise<string[]> {
  return (await company.list('alerts')).map((alert) => alert.content.kind).sort();
}

/** Runs `action` between the reads and the commit of the next atomic write. If it throws, so does the commit. */
export function runBeforeNextCommit(action: () => Promise<unknown>): void {
  const spy = vi.spyOn(AtomicWrite.prototype, 'commit').mockImplementation(async function (this: AtomicWrite) {
    spy.mockRestore();
    await action();
    await this.commit();
  });
}
