import type { z } from 'zod';
import type { Permission } from './permissions';

/** A deployed callable function. Related operations share one, and so share its warm instances. */
export type CallableName =
  | 'sendCode'
  | 'verifyCode'
  | 'manageAccount'
  | 'manageCompany'
  | 'manageMember'
  | 'manageDevice'
  | 'createCharge'
  | 'computeFees'
  | 'requestWithdrawal'
  | 'payBill'
  | 'refundSale'
  | 'reconcileEntries'
  | 'manageApiKey'
  | 'manageWebhook'
  | 'writeAudit';

/**
 * Who may call: anyone (`public`), a password sign-in (`password`), a code-verified user (`user`),
 * or a member of the call's `companyId` whose role has the permission.
 */
export type OperationAccess = 'public' | 'password' | 'user' | Permission;

export interface OperationDefinition {
  callable: CallableName;
  access: OperationAccess;
  request: z.ZodType;
  response: z.ZodType;
}
