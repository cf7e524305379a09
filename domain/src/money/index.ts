export { computeFeeCents, computeGrossForNetCents } from './fees';
export { formatCents, formatDecimalCents, formatRateBp } from './format';
export { parseAmountCents } from './parseAmountCents';
export {
  buildReceivableSchedule,
  settlementPlans,
  type ScheduledInstallment,
  type SettlementPlan,
} from './receivableSchedule';
export { sumBy } from './sumBy';
