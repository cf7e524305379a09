import type { Handlers } from '../callables/handler';
import type { Job } from '../core/job';
import { finishAccountDeletions } from './accountDeletions';
import { sendActionCode } from './actionCodes';
import { changePassword } from './changePassword';
import { closeCompany } from './closeCompany';
import { deleteAccount } from './deleteAccount';
import { exportPersonalData } from './exportPersonalData';
import { listSolelyOwnedCompanies } from './listSolelyOwnedCompanies';
import { getCompanyOpenItems } from './openItems';
import { resetPassword, sendPasswordResetCode } from './passwordReset';
import { signOutEverywhere } from './sessions';
import { sendSignInCode, verifySignInCode } from './signIn';

export const accountHandlers = {
  sendSignInCode,
  verifySignInCode,
  sendPasswordResetCode,
  resetPassword,
  sendActionCode,
  changePassword,
  signOutEverywhere,
  exportPersonalData,
  listSolelyOwnedCompanies,
  getCompanyOpenItems,
  closeCompany,
  deleteAccount,
} satisfies Partial<Handlers>;

export const accountJobs = {
  finishAccountDeletions: { schedule: '*/15 * * * *', run: finishAccountDeletions },
} satisfies Record<string, Job>;
