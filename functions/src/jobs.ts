import { accountJobs } from './accounts';
import { companyJobs } from './companies';
import type { Job } from './core/job';
import { integrationJobs } from './integrations';
import { monitoringJobs } from './monitoring';
import { payoutJobs } from './payouts';
import { saleJobs } from './sales';

export const jobs = {
  ...saleJobs,
  ...accountJobs,
  ...companyJobs,
  ...payoutJobs,
  ...integrationJobs,
  ...monitoringJobs,
} satisfies Record<string, Job>;
