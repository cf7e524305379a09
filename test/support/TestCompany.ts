import { randomUUID } from 'node:crypto';
import { generateCnpj } from '@brazilian-utils/brazilian-utils/generate-cnpj';
import type {
  Company,
  CompanyCollectionName,
  CompanyCollections,
  ProtectedAction,
  Role,
  SettlementPlan,
} from '@vintem/domain';
import { deriveSaleId } from '../../functions/src/core/ids';
import { getCollection, getCompanies, requireData } from '../../functions/src/core/references';
import { settleCompanyReceivables } from '../../functions/src/ledger/settlement';
import { verifyLedger } from '../../functions/src/ledger/verifyLedger';
import type { ProviderEventInput } from '../../functions/src/provider/events';
import type { WebhookReply } from '../fakeProvider/FakeProviderClient';
import { STANDARD_FEE_RULES } from '../fakeProvider/feeTable';
import type { LocalServer } from './LocalServer';
import { bindToCompany, createTestUser, type TestUser, type TestUserOptions } from './TestUser';

const FUNDING_AGE_MS = 10 * 86_400_000;

export const COMPANY_PIX_KEY = { type: 'email', value: 'financeiro@aurora.example' } as const;
export const SAMPLE_DOCUMENT = {
  contentType: 'image/jpeg',
  base64: Buffer.from('\xff\xd8\xffsample ID document', 'latin1').toString('base64'),
} as const;

type WithoutEnvelope<Event> = Event extends unknown
  ? Omit<Event, 'merchantId' | 'occurredAt'> & { occurredAt?: string }
  : never;
export type CompanyEvent = WithoutEnvelope<ProviderEventInput>;
export type SaleOptions = Partial<Omit<Extract<CompanyEvent, { type: 'sale.approved' }>, 'type'>>;

/** A company built and driven through the real operations and provider events. */
export class TestCompany {
  constructor(
    readonly server: LocalServer,
    readonly id: string,
    readonly owner: TestUser,
    /** In the order of `unitNames`. */
    readonly unitIds: [string, ...string[]],
  ) {}

  get unitId(): string {
    return this.unitIds[0];
  }

  /** Dated now unless the event says otherwise. */
  sendEvent(event: CompanyEvent): Promise<WebhookReply> {
    return this.server.sendEvents([
      { merchantId: this.id, occurredAt: this.server.clock.getNow().toISOString(), ...event },
    ]);
  }

  /** Sends the event and throws unless the webhook answers 200. */
  async applyEvent(event: CompanyEvent): Promise<void> {
    const reply = await this.sendEvent(event);
    if (reply.status !== 200) {
      const lastError = this.server.logs.findLast((log) => log.severity === 'error');
      throw new Error(`${event.type} got ${JSON.stringify(reply)}; last error: ${JSON.stringify(lastError)}`);
    }
  }

  /** By default, R$ 100,00 by PIX in the first unit. */
  async sendSale(options: SaleOptions = {}): Promise<{ saleId: string; providerRef: string }> {
    const { providerRef = randomUUID() } = options;
    await this.applyEvent({
      type: 'sale.approved',
      method: 'pix',
      grossCents: 10_000,
      unitId: this.unitId,
      ...options,
      providerRef,
    });
    return { saleId: deriveSaleId(this.id, providerRef), providerRef };
  }

  /** Adds exactly `amountCents` to the unit's available balance, by a settled past transfer, which has no fee. */
  async fund(amountCents: number, unitId = this.unitId): Promise<{ saleId: string; providerRef: string }> {
    const occurredAt = new Date(this.server.clock.getNow().getTime() - FUNDING_AGE_MS).toISOString();
    const sale = await this.sendSale({ method: 'transfer', grossCents: amountCents, unitId, occurredAt });
    await this.settle();
    return sale;
  }

  async settle(): Promise<void> {
    await settleCompanyReceivables(this.server.context, this.id);
  }

  async addDevice(
    options: { serial?: string; label?: string; unitId?: string } = {},
  ): Promise<{ deviceId: string; serial: string }> {
    const { serial = `PB${randomUUID().slice(0, 8).toUpperCase()}`, label = 'Caixa 1', unitId = this.unitId } = options;
    return { ...(await this.owner.call('addDevice', { serial, label, unitId })), serial };
  }

  async addMember(role: Role, unitIds = [this.unitId], options: TestUserOptions = {}): Promise<TestUser> {
    const user = await createTestUser(this.server, {
      name: role === 'operator' ? 'Caio Lima' : 'Bruno Alves',
      ...options,
    });
    const { email } = user;
    const actionCode = role === 'owner' ? await this.getActionCode(this.owner, { kind: 'grantOwner', email }) : null;
    const { invitationId } = await this.owner.call('inviteMember', { email, role, unitIds, actionCode });
    await user.call('acceptInvitation', { companyId: this.id, invitationId });
    return bindToCompany(this.server, user, this.id);
  }

  async getActionCode(member: TestUser, action: ProtectedAction): Promise<string> {
    await member.call('sendActionCode', { action });
    return this.server.getLatestCode(member.email);
  }

  async getCompany(): Promise<Company> {
    return requireData(await getCompanies(this.server.context).doc(this.id).get());
  }

  async get<Name extends CompanyCollectionName>(name: Name, id: string): Promise<CompanyCollections[Name]> {
    return requireData(await getCollection(this.server.context, this.id, name).doc(id).get());
  }

  async list<Name extends CompanyCollectionName>(name: Name): Promise<CompanyCollections[Name][]> {
    return (await getCollection(this.server.context, this.id, name).get()).docs.map((snapshot) => snapshot.data());
  }

  async getAvailableCents(unitId = this.unitId): Promise<number> {
    return (await this.list('balances')).find((balance) => balance.unitId === unitId)?.availableCents ?? 0;
  }

  /** Returns the broken invariants; a sound ledger has none. */
  verifyLedger(): Promise<string[]> {
    return verifyLedger(this.server.context, this.id);
  }
}

export interface TestCompanyOptions {
  tradeName?: string;
  taxId?: string;
  unitNames?: string[];
  status?: 'pending' | 'active';
  settlementPlan?: SettlementPlan;
  owner?: TestUser;
}

export async function createTestCompany(server: LocalServer, options: TestCompanyOptions = {}): Promise<TestCompany> {
  const { tradeName = 'Padaria Aurora', taxId = generateCnpj(), status = 'active', settlementPlan = 'd1' } = options;
  const [firstUnitName, ...otherUnitNames] = options.unitNames ?? [];
  const id = randomUUID();
  const owner = bindToCompany(server, options.owner ?? (await createTestUser(server)), id);
  await owner.call('submitCompany', {
    companyId: id,
    taxId,
    legalName: `${tradeName} Ltda`,
    tradeName,
    pixKey: COMPANY_PIX_KEY,
    document: SAMPLE_DOCUMENT,
  });

  const { firstUnitId } = requireData(await getCompanies(server.context).doc(id).get());
  const company = new TestCompany(server, id, owner, [firstUnitId]);
  if (status === 'active')
    await company.applyEvent({ type: 'merchant.approved', settlementPlan, feeRules: STANDARD_FEE_RULES });
  if (firstUnitName) await owner.call('renameUnit', { unitId: firstUnitId, name: firstUnitName });
  for (const name of otherUnitNames) company.unitIds.push((await owner.call('addUnit', { name })).unitId);
  return company;
}
