import type { PayoutKind } from '@vintem/domain';
import { useMemo } from 'react';

import { usePlatform } from '@/platform/PlatformContext';

import { useCompany } from './useCompany';
import { useSession } from './useSession';

/**
 * Holds one idempotency key per user, company and kind of payout. A key outlasts refusals, edits, restarts and
 * sign-outs, until its payout is shown. The server reserves money once per key, so only one attempt can ever pay.
 */
interface PayoutKeyStore {
  readKey(): Promise<string | null>;
  /** Resolves to the stored key, after storing a new one if there is none. */
  acquireKey(): Promise<string>;
  /** Deletes the stored key if it is `payoutId`. */
  releaseKey(payoutId: string): Promise<void>;
}

export function usePayoutKeyStore(kind: PayoutKind): PayoutKeyStore {
  const { secureStorage, random } = usePlatform();
  const storageKey = `payoutKey.${useSession().user.id}.${useCompany().company.id}.${kind}`;

  return useMemo(() => {
    const readKey = (): Promise<string | null> => secureStorage.getItem(storageKey);
    return {
      readKey,
      async acquireKey() {
        const idempotencyKey = (await readKey()) ?? random.createUuid();
        await secureStorage.setItem(storageKey, idempotencyKey);
        return idempotencyKey;
      },
      async releaseKey(payoutId) {
        if ((await readKey()) === payoutId) await secureStorage.removeItem(storageKey);
      },
    };
  }, [random, secureStorage, storageKey]);
}
