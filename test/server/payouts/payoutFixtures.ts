import { randomInt, randomUUID } from 'node:crypto';
import {
  buildBankSlipBarcode,
  DomainError,
  getSlipLine,
  type Alert,
  type AlertKind,
  type OperationInput,
  type PayoutKind,
} from '@vintem/domain';
import { afterEach, expect } from 'vitest';
import type { LocalServer } from '../../support/LocalServer';
import { createTestCompany, type TestCompany } from '../../support/TestCompany';

export const SUPPLIER_PIX_KEY = { type: 'email', value: 'cobranca@moinho.example' } as const;

/** Returns a factory of companies with one unit for each balance. After each test, it verifies their ledgers. */
export function setUpFundedCompanies(server: LocalServer): (...balancesCents: number[]) => Promise<TestCompany> {
  const companies: TestCompany[] = [];
  afterEach(async () => {
    for (const company of companies.splice(0)) expect(await company.verifyLedger()).toEqual([]);
  });

  return async (...balancesCents) => {
    const unitNames = balancesCents.length > 1 ? balancesCents.map((_, index) => `Loja ${index + 1}`) : [];
    const company = await createTestCompany(server, { unitNames });
    companies.push(company);
    for (const [index, balanceCents] of balancesCents.entries()) {
      if (balanceCents > 0) await company.fund(balanceCents, getUnitId(company, index));
    }
    return company;
  };
}

export function getUnitId(company: TestCompany, index: number): string {
  const unitId = company.unitIds[index];
  if (!unitId) throw new RangeError(`index must be below ${company.unitIds.length}, received ${index}`);
  return unitId;
}

export function getBalancesCents(company: TestCompany): Promise<number[]> {
  return Promise.all(company.unitIds.map((unitId) => company.getAvailableCents(unitId)));
}

/** By default, R$ 40,00 from the first unit to the company's key. */
export function buildWithdrawal(company: TestCompany, overrides: Partial<OperationInput<'requestWithdrawal'>> = {}) {
  return { idempotencyKey: randomUUID(), unitId: company.unitId, amountCents: 4_000, pixKey: null, ...overrides };
}

/** By default, a new bank slip of R$ 40,00 that is due on Friday 2027-01-15. */
export function buildSlip(overrides: { amountCents?: number | null; dueDate?: string | null } = {}) {
  const freeField = Array.from({ length: 25 }, () => randomInt(10)).join('');
  const slip = { bankCode: '341', amountCents: 4_000, dueDate: '2027-01-15', freeField, ...overrides };
  const barcode = buildBankSlipBarcode(slip);
  return { barcode, line: getSlipLine(barcode) };
}

export function buildBillPayment(company: TestCompany, overrides: Partial<OperationInput<'payBill'>> = {}) {
  const { line } = buildSlip();
  return { idempotencyKey: randomUUID(), unitId: company.unitId, amountCents: 4_000, line, ...overrides };
}

/** Counts the calls by outcome: `succeeded`, or the error's code. */
export async function countOutcomes(calls: Promise<unknown>[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome = result.status === 'fulfilled' ? 'succeeded' : describeError(result.reason);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

function describeError(error: unknown): string {
  return error instanceof DomainError ? error.code : String(error);
}

/** The amounts of the payouts that the provider has paid. */
export async function listPaidCents(company: TestCompany): Promise<number[]> {
  const { payouts } = await company.server.provider.getState(company.id);
  return payouts.filter(({ result }) => result.status === 'paid').map(({ order }) => order.amountCents);
}

export async function listAlerts(company: TestCompany, kind: AlertKind): Promise<Alert[]> {
  return (await company.list('alerts')).filter((alert) => alert.content.kind === kind);
}

/** Gives the payout a final status at the provider and delivers the event. */
export async function finishPayout(
  company: TestCompany,
  payout: { kind: PayoutKind; payoutId: string; status: 'paid' | 'failed' },
): Promise<void> {
  await company.applyEvent(await company.server.provider.finishPayout(company.id, payout));
}

/** Leaves the unit, which must have no balance, `debtCents` below zero: a chargeback of money already withdrawn. */
export async function overdrawUnit(company: TestCompany, unitId: string, debtCents: number): Promise<void> {
  const { providerRef } = await company.fund(debtCents, unitId);
  await company.owner.call('requestWithdrawal', buildWithdrawal(company, { unitId, amountCents: debtCents }));
  await company.applyEvent({ type: 'sale.chargeback', providerRef, disputeId: randomUUID() });
}
