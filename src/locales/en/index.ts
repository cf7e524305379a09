import type { ptBR } from '../pt-BR';
import { account } from './account';
import { alerts } from './alerts';
import { audit } from './audit';
import { auth } from './auth';
import { bills } from './bills';
import { charges } from './charges';
import { common } from './common';
import { devices } from './devices';
import { exportsText } from './exports';
import { fees } from './fees';
import { home } from './home';
import { integrations } from './integrations';
import { members } from './members';
import { onboarding } from './onboarding';
import { privacy } from './privacy';
import { receipts } from './receipts';
import { receivables } from './receivables';
import { reports } from './reports';
import { sales } from './sales';
import { settings } from './settings';
import { shell } from './shell';
import { statement } from './statement';
import { withdrawals } from './withdrawals';
import { accountsErrors } from './errors/accounts';
import { companiesErrors } from './errors/companies';
import { generalErrors } from './errors/general';
import { integrationsErrors } from './errors/integrations';
import { payoutsErrors } from './errors/payouts';
import { salesErrors } from './errors/sales';

export const en: typeof ptBR = {
  account,
  alerts,
  audit,
  auth,
  bills,
  charges,
  common,
  devices,
  exports: exportsText,
  fees,
  home,
  integrations,
  members,
  onboarding,
  privacy,
  receipts,
  receivables,
  reports,
  sales,
  settings,
  shell,
  statement,
  withdrawals,
  errors: {
    ...generalErrors,
    ...accountsErrors,
    ...companiesErrors,
    ...salesErrors,
    ...payoutsErrors,
    ...integrationsErrors,
  },
};
