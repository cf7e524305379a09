import { randomUUID } from 'node:crypto';
import { addCalendarDays, getSaoPauloDayStart, getWeekday } from '@vintem/domain';
import { buildBillLine } from './buildBillLine';
import { buildBakerySale } from './buildSale';
import type { Bakery } from './createBakery';
import type { Random } from './random';

const HOUR_MS = 3_600_000;
const TUESDAY = 2;
const FRIDAY = 5;
const SUPPLIERS = ['Moinho Sul Ltda', 'Laticínios Serra Azul', 'Embalagens Ipê'];

/** One day of the bakery, from the morning's settlement to its last sale or to `end`, whichever comes first. */
export async function seedTradingDay(
  bakery: Bakery,
  random: Random,
  day: { date: string; end: Date; isToday: boolean },
): Promise<void> {
  const { company, counterDevices, deliveryDevice } = bakery;
  const { clock } = company.server;
  const dayStartMs = getSaoPauloDayStart(day.date).getTime();
  const closingMs = Math.min(dayStartMs + 20 * HOUR_MS, day.end.getTime());
  const openingMs = Math.min(dayStartMs + 6 * HOUR_MS, Math.floor((dayStartMs + closingMs) / 2));

  clock.set(new Date(openingMs));
  await company.settle();

  const saleCount = day.isToday ? 28 : random.getInteger(7, 12);
  const saleTimesMs = Array.from({ length: saleCount }, () => random.getInteger(openingMs, closingMs)).sort(
    (a, b) => a - b,
  );
  const devices = [...counterDevices, ...counterDevices.slice(0, 1), ...(day.isToday ? [] : [deliveryDevice])];

  for (const [index, timeMs] of saleTimesMs.entries()) {
    clock.set(new Date(timeMs));
    const sale = buildBakerySale(random, random.pickItem(devices));
    const isRefused = Boolean(sale.deviceSerial) && random.getInteger(1, 40) === 1;
    await company.applyEvent(
      isRefused ? { type: 'sale.refused', reason: 'insufficientFunds', ...sale } : { type: 'sale.approved', ...sale },
    );
    if (index === 2) await seedWeeklyPayout(bakery, random, day.date);
  }
}

async function seedWeeklyPayout({ company, manager }: Bakery, random: Random, date: string): Promise<void> {
  const { unitId } = company;
  const availableCents = await company.getAvailableCents(unitId);
  if (availableCents < 50_000) return;

  if (getWeekday(date) === FRIDAY) {
    const amountCents = Math.floor(availableCents / 30_000) * 10_000;
    await company.owner.call('requestWithdrawal', { idempotencyKey: randomUUID(), unitId, amountCents, pixKey: null });
  }
  if (getWeekday(date) === TUESDAY) {
    const amountCents = random.getInteger(18_000, 48_000);
    const { line, barcode } = buildBillLine(random, { amountCents, dueDate: addCalendarDays(date, 2) });
    await company.server.provider.setBill(company.id, barcode, { payee: random.pickItem(SUPPLIERS) });
    await manager.call('payBill', { idempotencyKey: randomUUID(), unitId, line, amountCents });
  }
}
