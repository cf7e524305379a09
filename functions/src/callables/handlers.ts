import { accountHandlers } from '../accounts';
import { recordClientAction } from '../audit/recordClientAction';
import { companyHandlers } from '../companies';
import { deviceHandlers } from '../devices';
import { integrationHandlers } from '../integrations';
import { memberHandlers } from '../members';
import { payoutHandlers } from '../payouts';
import { saleHandlers } from '../sales';
import type { Handlers } from './handler';

export const handlers: Handlers = {
  ...accountHandlers,
  ...companyHandlers,
  ...memberHandlers,
  ...deviceHandlers,
  ...saleHandlers,
  ...payoutHandlers,
  ...integrationHandlers,
  writeAudit: recordClientAction,
};
