import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PixKeyField } from '@/components/PixKeyField';
import { Button, Sheet, useFieldErrorMessage } from '@/components/ui';
import { WriteButton } from '@/components/WriteButton';
import { useOperation } from '@/hooks/useOperation';
import { EMPTY_PIX_KEY_INPUT, pixKeyInputSchema } from '@/lib/pixKeyInput';

import type { Destination } from '../hooks/useWithdrawalForm';

const destinationSchema = z.object({ pixKey: pixKeyInputSchema });

interface DestinationSheetProps {
  isOpen: boolean;
  hasOtherKey: boolean;
  onSelect: (destination: Destination | null) => void;
  onClose: () => void;
}

/** Looks up the holder of a typed key. The text stays when the sheet closes. */
export function DestinationSheet({ isOpen, hasOtherKey, onSelect, onClose }: DestinationSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(destinationSchema), defaultValues: { pixKey: EMPTY_PIX_KEY_INPUT } });
  const { field, fieldState } = useController({ control: form.control, name: 'pixKey' });
  const error = useFieldErrorMessage(fieldState.error);
  const lookupPixKey = useOperation('lookupPixKey');

  const submitKey = form.handleSubmit(({ pixKey }) =>
    lookupPixKey.mutate(
      { pixKey },
      {
        onSuccess: ({ holderName }) => onSelect({ pixKey, holderName }),
        onError: ({ code }) => form.setError('pixKey', { message: code }),
      },
    ),
  );

  function cancelLookup(onCanceled: () => void): void {
    lookupPixKey.reset();
    onCanceled();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => cancelLookup(onClose)}
      title={t('withdrawals.destination.title')}
      footer={
        <>
          <WriteButton
            label={t('withdrawals.destination.useKey')}
            isLoading={lookupPixKey.isPending}
            onPress={submitKey}
          />
          {hasOtherKey && (
            <Button
              variant="ghost"
              label={t('withdrawals.destination.useCompanyKey')}
              onPress={() => cancelLookup(() => onSelect(null))}
            />
          )}
        </>
      }
    >
      <PixKeyField
        value={field.value}
        onChange={field.onChange}
        error={error}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitKey()}
      />
    </Sheet>
  );
}
