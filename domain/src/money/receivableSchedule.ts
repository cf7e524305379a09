import { addCalendarDays, getBusinessDayOnOrAfter } from '../calendar';
import { assertIntegerInRange } from './assertIntegerInRange';

export const settlementPlans = ['d1', 'd30'] as const;
export type SettlementPlan = (typeof settlementPlans)[number];

type ScheduleInput = {
  grossCents: number;
  feeCents: number;
  installments: number;
  approvalDate: string;
  settlementPlan: SettlementPlan;
};

export type ScheduledInstallment = {
  installmentNo: number;
  grossCents: number;
  feeCents: number;
  netCents: number;
  /** The due date before it moves to a banking day. */
  nominalDueDate: string;
  dueDate: string;
};

const FIRST_INSTALLMENT_DELAY_DAYS: Record<SettlementPlan, number> = { d1: 1, d30: 30 };
const INSTALLMENT_INTERVAL_DAYS = 30;
const MAX_INSTALLMENT_COUNT = 12;

export function buildReceivableSchedule(sale: ScheduleInput): ScheduledInstallment[] {
  assertIntegerInRange('grossCents', sale.grossCents, 0);
  assertIntegerInRange('feeCents', sale.feeCents, 0, sale.grossCents);
  assertIntegerInRange('installments', sale.installments, 1, MAX_INSTALLMENT_COUNT);

  return Array.from({ length: sale.installments }, (_, index) => {
    // Net and fee are split, and gross is their sum: splitting gross gives negative fees on small sales.
    const netCents = computeInstallmentCents(sale.grossCents - sale.feeCents, sale.installments, index);
    const feeCents = computeInstallmentCents(sale.feeCents, sale.installments, index);
    const delayDays = FIRST_INSTALLMENT_DELAY_DAYS[sale.settlementPlan] + INSTALLMENT_INTERVAL_DAYS * index;
    const nominalDueDate = addCalendarDays(sale.approvalDate, delayDays);

    return {
      installmentNo: index + 1,
      grossCents: netCents + feeCents,
      feeCents,
      netCents,
      nominalDueDate,
      dueDate: getBusinessDayOnOrAfter(nominalDueDate),
    };
  });
}

function computeInstallmentCents(totalCents: number, installmentCount: number, index: number): number {
  const remainderCents = totalCents % installmentCount;
  const quotientCents = (totalCents - remainderCents) / installmentCount;
  return index === 0 ? quotientCents + remainderCents : quotientCents;
}
