import { z } from 'zod';
import { idSchema } from '../fields';
import type { OperationDefinition } from '../operationDefinition';

export const MAX_RECONCILED_ENTRIES = 200;

export const ledgerOperations = {
  reconcileEntries: {
    callable: 'reconcileEntries',
    access: 'reconcile',
    request: z.object({ entryIds: z.array(idSchema).min(1).max(MAX_RECONCILED_ENTRIES), reconciled: z.boolean() }),
    response: z.null(),
  },
} satisfies Record<string, OperationDefinition>;
