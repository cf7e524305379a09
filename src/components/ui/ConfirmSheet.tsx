import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  children?: ReactNode;
  nestedSheet?: ReactNode;
  confirmLabel: string;
  confirmIcon?: IconName;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  /** The sheet cannot be closed while the action runs. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** The translated reason why the last attempt failed. */
  error?: string | null;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  children,
  nestedSheet,
  confirmLabel,
  confirmIcon,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading = false,
  isDisabled = false,
  error,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  function closeUnlessLoading(): void {
    if (!isLoading) onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeUnlessLoading}
      title={title}
      nestedSheet={nestedSheet}
      footer={
        <>
          {error ? <Banner tone="negative" message={error} /> : null}
          <Button
            label={confirmLabel}
            icon={confirmIcon}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            isDisabled={isDisabled}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.actions.back')}
            variant="ghost"
            isDisabled={isLoading}
            onPress={onClose}
          />
        </>
      }
    >
      {message ? <Text tone="secondary">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
