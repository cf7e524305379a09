import type { Job } from '../core/job';
import { checkLedgers } from './checkLedgers';
import { checkPayouts } from './checkPayouts';
import { checkSettlements } from './checkSettlements';

export const monitoringJobs = {
  checkLedgers: { schedule: '30 3 * * *', run: checkLedgers },
  checkPayouts: { schedule: '*/15 * * * *', run: checkPayouts },
  checkSettlements: { schedule: '30 * * * *', run: checkSettlements },
} satisfies Record<string, Job>;
