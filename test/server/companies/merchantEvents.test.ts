import { generateCnpj } from '@brazilian-utils/brazilian-utils/generate-cnpj';
import { describe, expect, test } from 'vitest';
import { getCompanies } from '../../../functions/src/core/references';
import { STANDARD_FEE_RULES } from '../../fakeProvider/feeTable';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany, type CompanyEvent, type TestCompany } from '../../support/TestCompany';
import { createTestUser } from '../../support/TestUser';
import { dumpCompany, listAlertRecipientIds, listAuditEvents, MINUTE_MS } from './inspectCompany';

const server = await setUpTestServer();
const owner = await createTestUser(server);

const APPROVAL = { type: 'merchant.approved', settlementPlan: 'd1', feeRules: STANDARD_FEE_RULES } as const;
const REJECTION = { type: 'merchant.rejected', reason: 'Documento ilegível' } as const;
const SUSPENSION = { type: 'merchant.suspended', reason: 'Análise de risco' } as const;

function buildPixFeeChange(rateBp: number): CompanyEvent {
  return { type: 'merchant.feesChanged', feeRules: [{ method: 'pix', installments: 1, rateBp, fixedCents: 0 }] };
}

function createPendingCompany(taxId?: string): Promise<TestCompany> {
  return createTestCompany(server, { status: 'pending', owner, taxId });
}

describe('status events', () => {
  test('an approval activates the company with its plan and fee table, and raises no alert', async () => {
    const company = await createPendingCompany();

    await company.applyEvent(APPROVAL);

    expect(await company.getCompany()).toMatchObject({ status: 'active', settlementPlan: 'd1' });
    expect(await company.list('feeRules')).toHaveLength(16);
    expect(await company.get('feeRules', 'credit-3')).toMatchObject({ rateBp: 399, fixedCents: 0 });
    expect(await company.list('alerts')).toEqual([]);
  });

  test('a rejection stores its reason', async () => {
    const company = await createPendingCompany();

    await company.applyEvent(REJECTION);

    expect(await company.getCompany()).toMatchObject({ status: 'rejected', rejectReason: 'Documento ilegível' });
  });

  test('a later approval ends a suspension', async () => {
    const company = await createTestCompany(server, { owner });
    await company.applyEvent(SUSPENSION);
    expect(await company.getCompany()).toMatchObject({ status: 'suspended', suspendReason: 'Análise de risco' });
    server.clock.advance(MINUTE_MS);

    await company.applyEvent(APPROVAL);

    expect(await company.getCompany()).toMatchObject({ status: 'active', suspendReason: null });
  });

  test('duplicates write nothing, also among events of one instant', async () => {
    const company = await createPendingCompany();
    const events = [REJECTION, APPROVAL, buildPixFeeChange(129), SUSPENSION];
    for (const event of events) await company.applyEvent(event);
    const documents = await dumpCompany(company);

    for (const event of events) await company.applyEvent({ ...event, occurredAt: '2027-01-11T12:00:00-03:00' });

    expect(await dumpCompany(company)).toEqual(documents);
  });

  test('concurrent copies of an approval are audited once', async () => {
    const company = await createPendingCompany();

    await Promise.all([APPROVAL, APPROVAL, APPROVAL].map((event) => company.applyEvent(event)));

    expect(await listAuditEvents(company, 'company.approved')).toHaveLength(1);
  });

  test.each([
    [0, 2, 1],
    [1, 0, 2],
    [1, 2, 0],
    [2, 0, 1],
    [2, 1, 0],
  ])('delivery order %i, %i, %i ends as the chronological order does', async (...order) => {
    const taxId = generateCnpj();
    const company = await createPendingCompany(taxId);
    const events: CompanyEvent[] = [
      { ...APPROVAL, occurredAt: '2027-01-11T10:00:00Z' },
      { ...buildPixFeeChange(129), occurredAt: '2027-01-11T08:00:00-03:00' },
      { ...SUSPENSION, occurredAt: '2027-01-11T12:00:00Z' },
    ];

    for (const event of order.flatMap((index) => events[index] ?? [])) await company.applyEvent(event);

    expect(await company.getCompany()).toMatchObject({ status: 'suspended', settlementPlan: 'd1' });
    expect(await company.list('feeRules')).toHaveLength(16);
    expect((await company.get('feeRules', 'pix-1')).rateBp).toBe(129);
    await expect(createPendingCompany(taxId)).rejects.toMatchObject({ code: 'taxIdInUse' });
  });

  test('a closed company is not reopened, and releases its tax ID', async () => {
    const taxId = generateCnpj();
    const company = await createTestCompany(server, { owner, taxId });
    await getCompanies(server.context).doc(company.id).update({ status: 'closed' });
    server.clock.advance(MINUTE_MS);

    await company.applyEvent(APPROVAL);
    const successor = await createTestCompany(server, { owner, taxId });

    expect((await company.getCompany()).status).toBe('closed');
    expect((await successor.getCompany()).status).toBe('active');
  });

  test('a company closed before its approval takes the fee table, so that money that arrives is booked', async () => {
    const company = await createPendingCompany();
    await getCompanies(server.context).doc(company.id).update({ status: 'closed' });

    await company.applyEvent(APPROVAL);
    const { saleId } = await company.sendSale();

    expect((await company.get('sales', saleId)).status).toBe('approved');
    expect(await company.verifyLedger()).toEqual([]);
  });
});

describe('the tax ID claim', () => {
  test('goes to one of two concurrent approvals, and the other company is rejected with the reason', async () => {
    const taxId = generateCnpj();
    const companies = [await createPendingCompany(taxId), await createPendingCompany(taxId)];

    await Promise.all(companies.map((company) => company.applyEvent(APPROVAL)));

    const stored = await Promise.all(companies.map((company) => company.getCompany()));
    expect(stored.map(({ status }) => status).sort()).toEqual(['active', 'rejected']);
    expect(stored.find(({ status }) => status === 'rejected')?.rejectReason).toContain('já pertence a outra empresa');
  });

  test('is released when its company is rejected', async () => {
    const taxId = generateCnpj();
    await (await createTestCompany(server, { owner, taxId })).applyEvent(REJECTION);

    const successor = await createTestCompany(server, { owner, taxId });

    expect((await successor.getCompany()).status).toBe('active');
  });
});

describe('a fee change', () => {
  test('alerts only the owners, with the old and new rates of the rules that changed', async () => {
    const company = await createTestCompany(server, { owner });
    await company.addMember('manager');
    const feeRules = STANDARD_FEE_RULES.map((rule) => (rule.method === 'debit' ? { ...rule, rateBp: 199 } : rule));

    await company.applyEvent({ type: 'merchant.feesChanged', feeRules });

    expect(await listAlertRecipientIds(company, 'feeChanged')).toEqual([owner.id]);
    expect((await company.list('alerts'))[0]?.content).toEqual({
      kind: 'feeChanged',
      changes: [
        {
          method: 'debit',
          installments: 1,
          previous: { rateBp: 149, fixedCents: 0 },
          current: { rateBp: 199, fixedCents: 0 },
        },
      ],
    });
  });

  test('applies to later sales only', async () => {
    const company = await createTestCompany(server, { owner });
    const earlierSale = await company.sendSale();
    await company.applyEvent(buildPixFeeChange(129));

    const laterSale = await company.sendSale();

    expect((await company.get('saleFees', earlierSale.saleId)).feeCents).toBe(99);
    expect((await company.get('saleFees', laterSale.saleId)).feeCents).toBe(129);
    expect(await company.verifyLedger()).toEqual([]);
  });

  test('to the same rates raises no alert, and still outranks an older change', async () => {
    const company = await createTestCompany(server, { owner });

    await company.applyEvent({ ...buildPixFeeChange(99), occurredAt: '2027-01-11T17:00:00Z' });
    await company.applyEvent({ ...buildPixFeeChange(129), occurredAt: '2027-01-11T16:00:00Z' });

    expect((await company.get('feeRules', 'pix-1')).rateBp).toBe(99);
    expect(await company.list('alerts')).toEqual([]);
  });
});
