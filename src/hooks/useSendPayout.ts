import { useIsFocused } from '@react-navigation/native';
import type { PayoutKind } from '@vintem/domain';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { hasErrorCode } from '@/lib/hasErrorCode';
import type { ReservedPayout } from '@/lib/payoutResultRoute';
import { usePlatform } from '@/platform/PlatformContext';
import { getPayoutDocument } from '@/services/payouts';

import { useCompany } from './useCompany';
import { useIdentityConfirmation } from './useIdentityConfirmation';
import { useLiveQuery } from './useLiveQuery';
import { usePayoutKeyStore } from './usePayoutKeyStore';

/** Calls the operation. It resolves to null if the user cancels a further step, such as the e-mail code. */
type SendRequest = (idempotencyKey: string) => Promise<object | null>;

export interface PayoutFailure {
  error: unknown;
  /** The request may have reached the server. */
  isResultUnknown: boolean;
}

export interface PayoutSender {
  /** Stores the idempotency key, confirms the user's identity for `reason`, and calls `sendRequest`. Never rejects. */
  sendPayout(reason: string, sendRequest: SendRequest): Promise<void>;
  isSending: boolean;
  failure: PayoutFailure | null;
  clearFailure(): void;
  /** Render it in the screen, or as the `nestedSheet` of the sheet that starts the action. */
  identitySheet: ReactElement | null;
}

/**
 * Sends at most one payout for as long as the caller is mounted. `onReserved` must show its result. It is called after
 * a reply, and also when the payout of an unanswered attempt appears, including one made before a restart.
 */
export function useSendPayout(kind: PayoutKind, onReserved: (payout: ReservedPayout) => void): PayoutSender {
  const { haptics } = usePlatform();
  const { company } = useCompany();
  const isFocused = useIsFocused();
  const keyStore = usePayoutKeyStore(kind);
  const { confirmIdentity, identitySheet } = useIdentityConfirmation();
  const [idempotencyKey, setIdempotencyKey] = useState<string | null>(null);
  const [status, setStatus] = useState<'idle' | 'sending' | 'accepted' | 'conflict'>('idle');
  const [failure, setFailure] = useState<PayoutFailure | null>(null);
  // State changes only on the next render, which a second tap can precede.
  const isLockedRef = useRef(false);
  const payoutQuery = useLiveQuery(idempotencyKey ? getPayoutDocument(company.id, kind, idempotencyKey) : null);

  useEffect(() => {
    void keyStore.readKey().then((storedKey) => setIdempotencyKey((currentKey) => currentKey ?? storedKey));
  }, [keyStore]);

  const isReserved = status === 'idle' ? Boolean(payoutQuery.data) : status !== 'sending';
  const reportPayout = useEffectEvent((payoutId: string) =>
    onReserved({ payoutId, origin: status === 'accepted' ? 'sent' : 'recovered' }),
  );

  useEffect(() => {
    if (isReserved && isFocused && idempotencyKey !== null) reportPayout(idempotencyKey);
  }, [idempotencyKey, isFocused, isReserved]);

  async function sendPayout(reason: string, sendRequest: SendRequest): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setStatus('sending');
    setFailure(null);

    try {
      const requestKey = idempotencyKey ?? (await keyStore.acquireKey());
      setIdempotencyKey(requestKey);
      if ((await confirmIdentity(reason)) && (await sendRequest(requestKey)) !== null) return setStatus('accepted');
    } catch (error) {
      if (hasErrorCode(error, 'idempotencyConflict')) return setStatus('conflict');
      haptics.playFeedback('error');
      setFailure({ error, isResultUnknown: hasErrorCode(error, 'offline', 'timeout', 'internal') });
    }
    isLockedRef.current = false;
    setStatus('idle');
  }

  return { sendPayout, isSending: status !== 'idle', failure, clearFailure: () => setFailure(null), identitySheet };
}
