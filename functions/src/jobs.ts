import { accountJobs } from './accounts';
import type { Job } from './core/job';
import { deviceJobs } from './devices';
import { integrationJobs } from './integrations';
import { monitoringJobs } from './monitoring';
import { payoutJobs } from './payouts';
import { saleJobs } from './sales';

export const jobs = {
  ...saleJobs,
  ...accountJobs,
  ...deviceJobs,
  ...payoutJobs,
  ...integrationJobs,
  ...monitoringJobs,
} satisfies Record<string, Job>;
