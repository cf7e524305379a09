import { randomUUID } from 'node:crypto';
import { addCalendarDays, getSaoPauloDate, parseAmountCents, paymentMethods, payoutKinds } from '@vintem/domain';
import { z } from 'zod';
import type { ServerContext } from '../../functions/src/core/context';
import { getCollection, getCompanies, requireData } from '../../functions/src/core/references';
import { jobs } from '../../functions/src/jobs';
import { createEndToEndId } from '../../test/fakeProvider/FakeMerchant';
import type { FakeProviderClient } from '../../test/fakeProvider/FakeProviderClient';
import { STANDARD_FEE_RULES } from '../../test/fakeProvider/feeTable';
import type { CompanyEvent } from '../../test/support/TestCompany';
import { buildBillLine } from '../seed/buildBillLine';
import { buildBakerySale, buildSale } from '../seed/buildSale';
import { createRandom } from '../seed/random';

export interface CommandContext {
  server: ServerContext;
  provider: FakeProviderClient;
  companyId: string;
}

/** Takes the fields of its form, and returns a line for the page. */
type Command = (context: CommandContext, form: Record<string, string>) => Promise<string>;

const random = createRandom(randomUUID());

const PAYOUT_BEHAVIORS = {
  fail: { payoutStatus: 'failed' },
  process: { payoutStatus: 'processing' },
  loseReply: { fault: 'loseReply' },
  dropRequest: { fault: 'dropRequest' },
} as const;

async function sendEvent({ provider, companyId }: CommandContext, event: CompanyEvent): Promise<string> {
  const reply = await provider.sendEvents([{ merchantId: companyId, occurredAt: new Date().toISOString(), ...event }]);
  return `${event.type}: ${reply.status} ${JSON.stringify(reply.body)}`;
}

function readCents(input = ''): number {
  const amount = parseAmountCents(input);
  if (!amount.success) throw new Error(`amount must look like 300,00; received "${input}"`);
  return amount.data;
}

export const commands = {
  async sendSale(context, form) {
    const company = requireData(await getCompanies(context.server).doc(context.companyId).get());
    const method = z.enum(paymentMethods).parse(form.method);
    const sale = buildSale(random, {
      method,
      grossCents: readCents(form.amount),
      installments: method === 'credit' ? Number(form.installments) : 1,
      deviceSerial: form.deviceSerial ?? '',
      unitId: company.firstUnitId,
    });
    return sendEvent(
      context,
      form.result === 'refused'
        ? { type: 'sale.refused', reason: 'insufficientFunds', ...sale }
        : { type: 'sale.approved', ...sale },
    );
  },

  async sendRandomSale(context) {
    const devices = await getCollection(context.server, context.companyId, 'devices')
      .where('status', '==', 'active')
      .get();
    if (devices.empty) return 'The company has no active device.';
    return sendEvent(context, {
      type: 'sale.approved',
      ...buildBakerySale(random, random.pickItem(devices.docs).data()),
    });
  },

  async payCharge(context, { saleId = '' }) {
    const sale = requireData(await getCollection(context.server, context.companyId, 'sales').doc(saleId).get());
    const endToEndId = sale.method === 'pix' ? createEndToEndId() : null;
    return sendEvent(context, {
      type: 'charge.paid',
      providerRef: sale.providerRef,
      paidCents: sale.grossCents,
      endToEndId,
    });
  },

  changeSale(context, { type, providerRef = '', disputeId = '' }) {
    return sendEvent(context, {
      type: z.enum(['sale.refunded', 'sale.chargeback', 'sale.disputeWon']).parse(type),
      providerRef,
      disputeId,
    });
  },

  approveCompany: (context) =>
    sendEvent(context, { type: 'merchant.approved', settlementPlan: 'd1', feeRules: STANDARD_FEE_RULES }),
  rejectCompany: (context) =>
    sendEvent(context, { type: 'merchant.rejected', reason: 'A foto do documento está ilegível.' }),
  suspendCompany: (context) =>
    sendEvent(context, { type: 'merchant.suspended', reason: 'O CNPJ consta como inapto na Receita Federal.' }),

  changeFees(context) {
    const rateBp = random.getInteger(99, 199);
    const feeRules = STANDARD_FEE_RULES.map((rule) => (rule.method === 'debit' ? { ...rule, rateBp } : rule));
    return sendEvent(context, { type: 'merchant.feesChanged', feeRules });
  },

  sendHeartbeat: (context, { deviceSerial = '' }) => sendEvent(context, { type: 'device.heartbeat', deviceSerial }),

  async setNextPayout({ provider, companyId }, form) {
    const name = z.enum(['fail', 'process', 'loseReply', 'dropRequest']).parse(form.behavior);
    await provider.queueBehavior(companyId, 'payout', PAYOUT_BEHAVIORS[name]);
    return `Next payout: ${name}.`;
  },

  async finishPayout(context, form) {
    const payout = z
      .object({ kind: z.enum(payoutKinds), payoutId: z.string(), status: z.enum(['paid', 'failed']) })
      .parse(form);
    return sendEvent(context, await context.provider.finishPayout(context.companyId, payout));
  },

  async createBill(_context, form) {
    const dueDate = addCalendarDays(getSaoPauloDate(new Date()), Number(form.dueInDays));
    return buildBillLine(random, { amountCents: readCents(form.amount), dueDate }).line;
  },

  async runJob({ server }, form) {
    const job = Object.entries(jobs).find(([name]) => name === form.job)?.[1];
    if (!job) throw new Error(`No job is named ${form.job}`);
    await job.run(server);
    return `${form.job} finished.`;
  },
} satisfies Record<string, Command>;
