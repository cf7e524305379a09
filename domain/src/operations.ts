import type { z } from 'zod';
import { accountOperations } from './accounts/operations';
import { companyOperations } from './companies/operations';
import { integrationOperations } from './integrations/operations';
import { ledgerOperations } from './ledger/operations';
import { payoutOperations } from './payouts/operations';
import { saleOperations } from './sales/operations';

export * from './operationDefinition';

/** Everything that the app can ask of the server. A call's data is `{ operation, companyId, request }`. */
export const operations = {
  ...accountOperations,
  ...companyOperations,
  ...saleOperations,
  ...ledgerOperations,
  ...payoutOperations,
  ...integrationOperations,
};

export type Operations = typeof operations;
export type OperationName = keyof Operations;
/** The request as the caller writes it. */
export type OperationInput<Name extends OperationName> = z.input<Operations[Name]['request']>;
/** The request as the handler receives it, validated and normalized. */
export type OperationRequest<Name extends OperationName> = z.output<Operations[Name]['request']>;
export type OperationResponse<Name extends OperationName> = z.output<Operations[Name]['response']>;
