import { accountHandlers } from '../accounts';
import { companyHandlers } from '../companies';
import { integrationHandlers } from '../integrations';
import { payoutHandlers } from '../payouts';
import { saleHandlers } from '../sales';
import type { Handlers } from './handler';

export const handlers: Handlers = {
  ...accountHandlers,
  ...companyHandlers,
  ...saleHandlers,
  ...payoutHandlers,
  ...integrationHandlers,
};
