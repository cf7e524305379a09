import { randomUUID } from 'node:crypto';
import { generateCnpj } from '@brazilian-utils/brazilian-utils/generate-cnpj';
import { MAX_DOCUMENT_BYTES, type OperationInput } from '@vintem/domain';
import { describe, expect, test } from 'vitest';
import { getCompanySecrets } from '../../../functions/src/companies/companySecrets';
import { getCompanies, getUsers } from '../../../functions/src/core/references';
import { STANDARD_FEE_RULES } from '../../fakeProvider/feeTable';
import { setUpTestServer } from '../../support/setUpTestServer';
import { COMPANY_PIX_KEY, createTestCompany, SAMPLE_DOCUMENT, TestCompany } from '../../support/TestCompany';
import { bindToCompany, createTestUser } from '../../support/TestUser';
import { dumpCompany, dumpFirestore, listAlertRecipientIds, listAuditEvents, MINUTE_MS } from './inspectCompany';

type SubmitInput = OperationInput<'submitCompany'>;

const server = await setUpTestServer();
const user = await createTestUser(server);
const APPROVAL = { type: 'merchant.approved', settlementPlan: 'd1', feeRules: STANDARD_FEE_RULES } as const;
const OTHER_PIX_KEY = { type: 'email', value: 'outra@aurora.example' } as const;

function buildRequest(overrides: Partial<SubmitInput> = {}): SubmitInput {
  return {
    companyId: randomUUID(),
    taxId: generateCnpj(),
    legalName: 'Padaria Aurora Ltda',
    tradeName: 'Padaria Aurora',
    pixKey: COMPANY_PIX_KEY,
    document: SAMPLE_DOCUMENT,
    ...overrides,
  };
}

/** The company need not be stored yet. */
function getTestCompany({ companyId }: SubmitInput): TestCompany {
  return new TestCompany(server, companyId, bindToCompany(server, user, companyId), ['']);
}

async function createRejectedCompany(request: SubmitInput): Promise<TestCompany> {
  await user.call('submitCompany', request);
  const company = getTestCompany(request);
  await company.applyEvent({ type: 'merchant.rejected', reason: 'Documento ilegível' });
  server.clock.advance(MINUTE_MS);
  return company;
}

function encodeBytes(text: string): string {
  return Buffer.from(text, 'latin1').toString('base64');
}

describe('a new company', () => {
  test('is pending, with its first unit and its owner', async () => {
    const request = buildRequest({ taxId: '12.abc.345/01de-35' });
    const company = getTestCompany(request);

    await user.call('submitCompany', request);

    const { status, taxIdDisplay, firstUnitId } = await company.getCompany();
    expect({ status, taxIdDisplay }).toEqual({ status: 'pending', taxIdDisplay: '12.ABC.345/01DE-35' });
    expect(await company.list('units')).toMatchObject([{ id: firstUnitId, name: 'Matriz' }]);
    expect(await company.list('members')).toMatchObject([{ id: user.id, role: 'owner', unitIds: [] }]);
    expect((await getUsers(server.context).doc(user.id).get()).data()?.companyIds).toContain(company.id);
  });

  test('reaches the provider with its document, and leaves no plaintext in Firestore or the logs', async () => {
    const request = buildRequest({ taxId: '529.982.247-25', pixKey: { type: 'phone', value: '(11) 98765-4321' } });
    const company = getTestCompany(request);
    await user.call('submitCompany', request);
    await company.applyEvent(APPROVAL);
    const pixKey = { type: 'cpf', value: '11144477735' } as const;
    const actionCode = await company.getActionCode(company.owner, { kind: 'changePixKey', pixKey });
    await company.owner.call('changeSettlementPixKey', { pixKey, actionCode });

    const storedText = JSON.stringify([await dumpFirestore(server), server.logs]);

    expect((await server.provider.getState(company.id)).application).toMatchObject({
      taxId: '52998224725',
      pixKey: { type: 'phone', value: '+5511987654321' },
      document: SAMPLE_DOCUMENT,
    });
    expect(storedText).toContain('encryptedTaxId');
    expect(storedText).not.toMatch(/529\.?982\.?247|98765-?4321|111\.?444\.?777/);
    expect(storedText).not.toContain(SAMPLE_DOCUMENT.base64);
  });

  test('is registered once by concurrent and repeated calls', async () => {
    const request = buildRequest();
    const company = getTestCompany(request);

    await Promise.all([user.call('submitCompany', request), user.call('submitCompany', request)]);
    const documents = await dumpCompany(company);
    await user.call('submitCompany', request);

    expect(await dumpCompany(company)).toEqual(documents);
    expect(await company.list('units')).toHaveLength(1);
    expect(await listAuditEvents(company, 'company.submitted')).toHaveLength(1);
  });

  test('cannot be submitted again with other answers while pending', async () => {
    const request = buildRequest();
    await user.call('submitCompany', request);

    await expect(user.call('submitCompany', { ...request, taxId: generateCnpj() })).rejects.toMatchObject({
      code: 'companyAlreadySubmitted',
    });
  });

  test.each(['taxId', 'pixKey'])('requires %s', async (param) => {
    await expect(user.call('submitCompany', buildRequest({ [param]: null }))).rejects.toMatchObject({
      code: 'required',
      param,
    });
  });

  test('is refused with the tax ID of an approved company', async () => {
    const taxId = generateCnpj();
    await createTestCompany(server, { taxId, owner: user });

    await expect(user.call('submitCompany', buildRequest({ taxId }))).rejects.toMatchObject({ code: 'taxIdInUse' });
  });

  test('is not stored when the provider fails, and its early approval is deferred until a retry', async () => {
    const request = buildRequest();
    const company = getTestCompany(request);
    await server.provider.queueBehavior(company.id, 'merchant', { fault: 'loseReply' });

    await expect(user.call('submitCompany', request)).rejects.toMatchObject({ code: 'providerUnavailable' });

    expect((await getCompanies(server.context).doc(company.id).get()).exists).toBe(false);
    expect((await company.sendEvent(APPROVAL)).status).toBe(503);
    await user.call('submitCompany', request);
    await company.applyEvent(APPROVAL);
    expect((await company.getCompany()).status).toBe('active');
  });
});

describe('the ID document', () => {
  test.each([
    ['image/png', '\x89PNG\r\n\x1a\n0000'],
    ['image/heic', '\x00\x00\x00\x18ftypheic'],
    ['application/pdf', '%PDF-1.7 text'],
  ] as const)('is accepted as %s', async (contentType, bytes) => {
    const request = buildRequest({ document: { contentType, base64: encodeBytes(bytes) } });

    await expect(user.call('submitCompany', request)).resolves.toBeNull();
  });

  test.each([
    ['bytes of another type', encodeBytes('%PDF-1.7 text')],
    ['text that is not base64', `${SAMPLE_DOCUMENT.base64}<>`],
  ])('is refused as a JPEG with %s', async (_description, base64) => {
    const request = buildRequest({ document: { contentType: 'image/jpeg', base64 } });

    await expect(user.call('submitCompany', request)).rejects.toMatchObject({ code: 'unsupportedDocument' });
    expect((await server.provider.getState(request.companyId)).application).toBeNull();
  });

  test('is accepted at the size limit and refused one byte above it', async () => {
    const buildSizedRequest = (byteCount: number) =>
      buildRequest({
        document: { contentType: 'application/pdf', base64: Buffer.alloc(byteCount, '%PDF-').toString('base64') },
      });

    await expect(user.call('submitCompany', buildSizedRequest(MAX_DOCUMENT_BYTES))).resolves.toBeNull();
    await expect(user.call('submitCompany', buildSizedRequest(MAX_DOCUMENT_BYTES + 1))).rejects.toMatchObject({
      code: 'documentTooLarge',
    });
  });
});

describe('a rejected company', () => {
  test('is resubmitted with the earlier tax ID and PIX key when they are null', async () => {
    const request = buildRequest({ taxId: '11222333000181' });
    const company = await createRejectedCompany(request);

    await user.call('submitCompany', { ...request, taxId: null, pixKey: null, legalName: 'Aurora ME' });

    expect(await company.getCompany()).toMatchObject({ status: 'pending', rejectReason: null, legalName: 'Aurora ME' });
    expect((await server.provider.getState(company.id)).application).toMatchObject({
      taxId: '11222333000181',
      pixKey: COMPANY_PIX_KEY,
    });
    expect(await company.list('units')).toHaveLength(1);
  });

  test('cannot be resubmitted by a stranger or a manager', async () => {
    const company = await createTestCompany(server, { status: 'pending', owner: user });
    const manager = await company.addMember('manager');
    await company.applyEvent({ type: 'merchant.rejected', reason: 'Documento ilegível' });
    const request = buildRequest({ companyId: company.id });

    for (const caller of [await createTestUser(server), manager]) {
      await expect(caller.call('submitCompany', request)).rejects.toMatchObject({ code: 'permissionDenied' });
    }
    expect((await server.provider.getState(company.id)).application?.taxId).not.toBe(request.taxId);
  });

  test('is not approved under its old tax ID when the reply to its resubmission is lost', async () => {
    const request = buildRequest();
    const company = await createRejectedCompany(request);
    const corrected = { ...request, taxId: generateCnpj() };
    await server.provider.queueBehavior(company.id, 'merchant', { fault: 'loseReply' });
    await expect(user.call('submitCompany', corrected)).rejects.toMatchObject({ code: 'providerUnavailable' });

    expect((await company.sendEvent(APPROVAL)).status).toBe(503);
    await user.call('submitCompany', corrected);
    await company.applyEvent(APPROVAL);

    expect((await company.getCompany()).status).toBe('active');
    expect((await getCompanySecrets(server.context, company.id)).taxId).toBe(corrected.taxId);
  });

  test('stays pending after resubmission when its rejection is delivered again', async () => {
    const request = buildRequest();
    const occurredAt = server.clock.getNow().toISOString();
    const company = await createRejectedCompany(request);
    await user.call('submitCompany', request);

    await company.applyEvent({ type: 'merchant.rejected', reason: 'Documento ilegível', occurredAt });

    expect((await company.getCompany()).status).toBe('pending');
  });

  test('that was never approved changes its PIX key with no code', async () => {
    const request = buildRequest();
    const company = await createRejectedCompany(request);

    await user.call('submitCompany', { ...request, pixKey: OTHER_PIX_KEY });

    expect((await getCompanySecrets(server.context, company.id)).pixKey).toEqual(OTHER_PIX_KEY);
  });
});

describe('a company that was rejected after its approval', () => {
  async function createResubmission(): Promise<{ company: TestCompany; request: SubmitInput }> {
    const company = await createTestCompany(server, { owner: user });
    await company.applyEvent({ type: 'merchant.rejected', reason: 'Documento vencido' });
    return { company, request: buildRequest({ companyId: company.id, taxId: null, pixKey: OTHER_PIX_KEY }) };
  }

  test('needs a code to change its PIX key by resubmitting', async () => {
    const { company, request } = await createResubmission();

    await expect(user.call('submitCompany', request)).rejects.toMatchObject({ code: 'actionCodeRequired' });

    expect((await getCompanySecrets(server.context, company.id)).pixKey).toEqual(COMPANY_PIX_KEY);
    expect((await server.provider.getState(company.id)).application?.pixKey).toEqual(COMPANY_PIX_KEY);
  });

  test('needs no code to resubmit the same PIX key', async () => {
    const { request } = await createResubmission();

    await expect(user.call('submitCompany', { ...request, pixKey: COMPANY_PIX_KEY })).resolves.toBeNull();
  });

  test('alerts its owners and audits the change when a resubmission changes the PIX key', async () => {
    const { company, request } = await createResubmission();
    const actionCode = await company.getActionCode(company.owner, { kind: 'changePixKey', pixKey: OTHER_PIX_KEY });

    await user.call('submitCompany', { ...request, actionCode });

    expect(await listAlertRecipientIds(company, 'pixKeyChanged')).toEqual([user.id]);
    expect(await listAuditEvents(company, 'company.pixKeyChanged')).toMatchObject([
      { userId: user.id, targetLabel: 'ou•••••@aurora.example' },
    ]);
  });
});
