import type { DomainError, OperationInput } from '@vintem/domain';
import { useState } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { usePlatform } from '@/platform/PlatformContext';

type WithoutKey<Request> = Request extends unknown ? Omit<Request, 'idempotencyKey'> : never;
type ChargeDraft = WithoutKey<OperationInput<'createCharge'>>;

interface ChargeCreation {
  /** Replaces the screen with the new charge. */
  createCharge(draft: ChargeDraft): void;
  isCreating: boolean;
}

export function useCreateCharge(onError: (error: DomainError) => void): ChargeCreation {
  const navigation = useAppNavigation();
  const { random } = usePlatform();
  const operation = useOperation('createCharge', { onError });
  // A retry of the same draft reuses its key. An edited draft needs a new one, or the server reports a conflict.
  const [idempotencyKeyByDraft] = useState(() => new Map<string, string>());

  function createCharge(draft: ChargeDraft): void {
    const draftJson = JSON.stringify(draft);
    const idempotencyKey = idempotencyKeyByDraft.get(draftJson) ?? random.createUuid();
    idempotencyKeyByDraft.set(draftJson, idempotencyKey);
    operation.mutate(
      { ...draft, idempotencyKey },
      { onSuccess: ({ saleId }) => navigation.replace('Charge', { saleId }) },
    );
  }

  return { createCharge, isCreating: operation.isPending || operation.isSuccess };
}
