import { useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useSendPayout } from '@/hooks/useSendPayout';
import { getPayoutResultRoute } from '@/lib/payoutResultRoute';
import type { AppRoute } from '@/navigation/types';

import { BillLookupStep } from './components/BillLookupStep';
import { SlipLineStep } from './components/SlipLineStep';

export function PayBillScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { line, amountCents, unitId } = useRoute<AppRoute<'PayBill'>>().params ?? {};
  const [wasOpenedWithLine] = useState(line !== undefined);
  const [typedLine, setTypedLine] = useState('');
  const sender = useSendPayout('bill', (payout) => navigation.replace(...getPayoutResultRoute('bill', payout)));
  const hasPreviousStep = line !== undefined && (!wasOpenedWithLine || sender.isSending);
  const discardSheet = useDiscardConfirmation(typedLine !== '', hasPreviousStep ? showLineStep : undefined);

  function showLineStep(): void {
    if (sender.isSending) return;
    sender.clearFailure();
    navigation.replaceParams({});
  }

  return (
    <>
      {line === undefined ? (
        <SlipLineStep
          text={typedLine}
          onChangeText={setTypedLine}
          onSubmit={(validLine) => navigation.setParams({ line: validLine })}
        />
      ) : (
        <BillLookupStep
          key={line}
          line={line}
          savedAmountCents={amountCents ?? null}
          savedUnitId={unitId}
          sender={sender}
          onChangeLine={showLineStep}
        />
      )}
      {sender.identitySheet}
      {discardSheet}
    </>
  );
}
