// Drives the real server through a seeded history, and records what it sent. The record shares no arithmetic with the app.
import { randomUUID } from 'node:crypto';
import { addCalendarDays, getSaoPauloDate, getSaoPauloDayStart, type PaymentMethod } from '@vintem/domain';

import { createRandom, type Random } from '../../dev/seed/random';
import { STANDARD_FEE_RULES } from '../fakeProvider/feeTable';
import { buildBill } from '../support/buildBill';
import type { TestCompany } from '../support/TestCompany';

const DAY_COUNT = 36;
const MINUTE_MS = 60_000;
const METHODS: PaymentMethod[] = ['credit', 'credit', 'debit', 'pix', 'pix', 'transfer'];

export interface RecordedSale {
  saleId: string;
  providerRef: string;
  unitId: string;
  date: string;
  method: PaymentMethod;
  grossCents: number;
  feeCents: number;
}

export interface BalanceMove {
  unitId: string;
  date: string;
  type: 'settlement' | 'refund' | 'withdrawal' | 'bill';
  cents: number;
}

export interface History {
  sales: RecordedSale[];
  refusals: Pick<RecordedSale, 'unitId' | 'date' | 'grossCents'>[];
  /** Dated on the reversal. A reinstatement has negative amounts. */
  reversals: RecordedSale[];
  moves: BalanceMove[];
}

class HistoryBuilder {
  readonly history: History = { sales: [], refusals: [], reversals: [], moves: [] };

  constructor(
    private readonly company: TestCompany,
    private readonly random: Random,
    private readonly serialByUnitId: Map<string, string>,
  ) {}

  private get date() {
    return getSaoPauloDate(this.company.server.clock.getNow());
  }

  async sendSale(unitId: string, method = this.random.pickItem(METHODS)) {
    const installments = method === 'credit' ? this.random.pickItem([1, 2, 3, 7]) : 1;
    const grossCents = this.random.getInteger(1_000, 90_000);
    const deviceSerial = method === 'credit' || method === 'debit' ? this.serialByUnitId.get(unitId) : null;
    const ids = await this.company.sendSale({ unitId, method, installments, grossCents, deviceSerial });

    const [rule] = STANDARD_FEE_RULES.filter((item) => item.method === method && item.installments === installments);
    const feeCents = Math.floor((grossCents * rule.rateBp + 5_000) / 10_000) + rule.fixedCents;
    const sale = { ...ids, unitId, date: this.date, method, grossCents, feeCents };
    this.history.sales.push(sale);
    return sale;
  }

  async refuseSale(unitId: string) {
    const sale = { unitId, grossCents: this.random.getInteger(1_000, 90_000) };
    const refusal = { providerRef: randomUUID(), method: 'pix', reason: 'issuerDeclined' } as const;
    await this.company.applyEvent({ type: 'sale.refused', ...refusal, ...sale });
    this.history.refusals.push({ ...sale, date: this.date });
  }

  /** Records a reversal of `sale` or, with `sign` -1, its reinstatement. */
  private async recordReversal(sale: RecordedSale, sign: 1 | -1) {
    const { date } = this;
    const settledCents = (await this.company.list('receivables'))
      .filter(({ saleId, settledAt }) => saleId === sale.saleId && settledAt !== null)
      .reduce((total, { netCents }) => total + netCents, 0);
    this.history.reversals.push({ ...sale, date, grossCents: sign * sale.grossCents, feeCents: sign * sale.feeCents });
    this.history.moves.push({ unitId: sale.unitId, date, type: 'refund', cents: -sign * settledCents });
  }

  async refundSale(sale: RecordedSale, payoutStatus: 'paid' | 'failed') {
    await this.company.server.provider.queueBehavior(this.company.id, 'payout', { payoutStatus });
    await this.company.owner.call('refundSale', { idempotencyKey: randomUUID(), saleId: sale.saleId });
    if (payoutStatus === 'paid') await this.recordReversal(sale, 1);
  }

  async sendDisputeEvent(sale: RecordedSale, type: 'sale.chargeback' | 'sale.disputeWon') {
    await this.company.applyEvent({ type, providerRef: sale.providerRef, disputeId: sale.saleId });
    await this.recordReversal(sale, type === 'sale.chargeback' ? 1 : -1);
  }

  async sendPayout(type: 'withdrawal' | 'bill', unitId: string, payoutStatus: 'paid' | 'failed') {
    const { owner, server, id } = this.company;
    const payout = { idempotencyKey: randomUUID(), unitId, amountCents: this.random.getInteger(1_000, 9_000) };
    await server.provider.queueBehavior(id, 'payout', { payoutStatus });
    if (type === 'withdrawal') await owner.call('requestWithdrawal', { ...payout, pixKey: null });
    else await owner.call('payBill', { ...payout, line: buildBill(payout).line });
    if (payoutStatus === 'paid') this.history.moves.push({ unitId, date: this.date, type, cents: -payout.amountCents });
    return payout;
  }

  async returnWithdrawal({ idempotencyKey, unitId, amountCents }: Awaited<ReturnType<HistoryBuilder['sendPayout']>>) {
    const payout = { kind: 'withdrawal', payoutId: idempotencyKey, status: 'failed' } as const;
    await this.company.applyEvent(await this.company.server.provider.finishPayout(this.company.id, payout));
    this.history.moves.push({ unitId, date: this.date, type: 'withdrawal', cents: amountCents });
  }

  async recordSettlements() {
    for (const { unitId, settledAt, netCents } of await this.company.list('receivables')) {
      if (settledAt === null) continue;
      const date = getSaoPauloDate(new Date(settledAt));
      this.history.moves.push({ unitId, date, type: 'settlement', cents: netCents });
    }
  }
}

/** About 80 sales over the 36 days that end today. The first two units both get every kind of incident. */
export async function createRandomHistory(company: TestCompany, seed: string): Promise<History> {
  const { clock } = company.server;
  const random = createRandom(seed);
  const serialByUnitId = new Map<string, string>();
  for (const unitId of company.unitIds) serialByUnitId.set(unitId, (await company.addDevice({ unitId })).serial);
  const builder = new HistoryBuilder(company, random, serialByUnitId);
  const today = getSaoPauloDate(new Date());

  const incidents: [daysAgo: number, run: () => Promise<unknown>][] = [];
  const schedule = (daysAgo: number, run: () => Promise<unknown>) => void incidents.push([daysAgo, run]);
  for (const unitId of company.unitIds.slice(0, 2)) {
    schedule(DAY_COUNT - 1, async () => {
      const [refundedSale, retainedSale] = [
        await builder.sendSale(unitId, 'pix'),
        await builder.sendSale(unitId, 'pix'),
      ];
      const [lostSale, wonSale] = [await builder.sendSale(unitId, 'credit'), await builder.sendSale(unitId, 'credit')];
      schedule(0, () => builder.refundSale(refundedSale, 'paid'));
      schedule(5, () => builder.refundSale(retainedSale, 'failed'));
      schedule(12, () => builder.sendDisputeEvent(lostSale, 'sale.chargeback'));
      schedule(20, () => builder.sendDisputeEvent(wonSale, 'sale.chargeback'));
      schedule(3, () => builder.sendDisputeEvent(wonSale, 'sale.disputeWon'));
    });
    schedule(15, async () => {
      const withdrawal = await builder.sendPayout('withdrawal', unitId, 'paid');
      schedule(2, () => builder.returnWithdrawal(withdrawal));
    });
    schedule(9, () => builder.sendPayout('bill', unitId, 'failed'));
    schedule(8, () => builder.sendPayout('bill', unitId, 'paid'));
    schedule(4, () => builder.sendPayout('withdrawal', unitId, 'paid'));
    schedule(1, () => builder.sendPayout('withdrawal', unitId, 'failed'));
    schedule(0, async () => builder.refundSale(await builder.sendSale(unitId, 'debit'), 'paid'));
    schedule(0, () => builder.sendSale(unitId));
    schedule(0, () => builder.refuseSale(unitId));
  }

  for (let daysAgo = DAY_COUNT - 1; daysAgo >= 0; daysAgo -= 1) {
    const dayStartMs = getSaoPauloDayStart(addCalendarDays(today, -daysAgo)).getTime();
    const setTime = (minutes: number) => clock.set(new Date(Math.min(dayStartMs + minutes * MINUTE_MS, Date.now())));
    setTime(0);
    await company.settle();
    await builder.sendSale(random.pickItem(company.unitIds));
    setTime(12 * 60);
    for (const [, run] of incidents.filter(([day]) => day === daysAgo)) await run();
    // The UTC date is already the next one.
    setTime(random.getInteger(21 * 60, 24 * 60 - 1));
    await builder.sendSale(random.pickItem(company.unitIds));
  }
  clock.reset();

  await builder.recordSettlements();
  return builder.history;
}
