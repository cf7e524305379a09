import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PayoutSender } from '@/hooks/useSendPayout';

import { Amount, Button, Sheet } from '../ui';
import { ConfirmPayoutButton } from './ConfirmPayoutButton';

interface PayoutConfirmationSheetProps {
  title: string;
  amountCents: number;
  sender: PayoutSender;
  onConfirm: () => void;
  onClose: () => void;
  children: ReactNode;
  /** A sheet that follows the identity check. */
  nestedSheet?: ReactNode;
}

export function PayoutConfirmationSheet({
  title,
  amountCents,
  sender,
  onConfirm,
  onClose,
  children,
  nestedSheet,
}: PayoutConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();

  function closeUnlessSending(): void {
    if (sender.isSending) return;
    sender.clearFailure();
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={closeUnlessSending}
      nestedSheet={sender.identitySheet ?? nestedSheet}
      footer={
        <>
          <ConfirmPayoutButton sender={sender} onPress={onConfirm} />
          <Button
            variant="ghost"
            label={t('common.actions.back')}
            isDisabled={sender.isSending}
            onPress={closeUnlessSending}
          />
        </>
      }
    >
      <Amount cents={amountCents} size="display" isAlwaysVisible />
      {children}
    </Sheet>
  );
}
