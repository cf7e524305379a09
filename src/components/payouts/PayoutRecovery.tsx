import { useFocusEffect } from '@react-navigation/native';
import { payoutKinds, type PayoutKind } from '@vintem/domain';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { usePayoutKeyStore } from '@/hooks/usePayoutKeyStore';
import { getPayoutResultRoute } from '@/lib/payoutResultRoute';
import { getPayoutDocument } from '@/services/payouts';

/** While its screen is focused, opens the result of a payout that the user sent and has not seen. It sends nothing. */
export function PayoutRecovery(): ReactNode {
  const { can } = useCompany();
  return can('sendPayout') && payoutKinds.map((kind) => <StoredKeyListener key={kind} kind={kind} />);
}

function StoredKeyListener({ kind }: { kind: PayoutKind }): null {
  const navigation = useAppNavigation();
  const { company } = useCompany();
  const keyStore = usePayoutKeyStore(kind);
  const [storedKey, setStoredKey] = useState<string | null>(null);
  const payoutId = useLiveQuery(storedKey ? getPayoutDocument(company.id, kind, storedKey) : null).data?.id;

  useFocusEffect(
    useCallback(() => {
      void keyStore.readKey().then((key) => setStoredKey(navigation.isFocused() ? key : null));
      return () => setStoredKey(null);
    }, [keyStore, navigation]),
  );

  useEffect(() => {
    if (payoutId !== undefined) navigation.navigate(...getPayoutResultRoute(kind, { payoutId, origin: 'recovered' }));
  }, [kind, navigation, payoutId]);

  return null;
}
