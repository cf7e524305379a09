import { zodResolver } from '@hookform/resolvers/zod';
import { nameSchema } from '@vintem/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { showToast } from '@/store/toast';

import { SubmitButton } from './SubmitButton';
import { ConfirmSheet, FormTextField, Sheet } from './ui';

const nameFormSchema = z.object({ name: nameSchema });

interface NameSheetProps {
  title: string;
  label: string;
  hint: string;
  /** The current name. Without it, the sheet creates something. */
  initialName?: string;
  successMessage: string;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
  /** Further actions, below the save button. */
  footer?: ReactNode;
  /** A sheet that an action in `footer` opens. */
  nestedSheet?: ReactNode;
}

/** A form with one name field. Mount it to open it. */
export function NameSheet({
  title,
  label,
  hint,
  initialName = '',
  successMessage,
  onSave,
  onClose,
  footer,
  nestedSheet,
}: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { name: initialName } });
  const { isDirty } = form.formState;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const submission = useFormSubmission(form, ['name'], async ({ name }) => {
    if (name !== initialName) {
      await onSave(name);
      showToast(successMessage);
    }
    onClose();
  });

  function requestClose(): void {
    if (submission.isLoading) return;
    Keyboard.dismiss();
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={requestClose}
      title={title}
      nestedSheet={
        <>
          <ConfirmSheet
            isOpen={isConfirmingDiscard}
            onClose={() => setIsConfirmingDiscard(false)}
            title={t('common.discard.title')}
            message={t('common.discard.message')}
            confirmLabel={t('common.discard.confirm')}
            cancelLabel={t('common.discard.keep')}
            isDestructive
            onConfirm={onClose}
          />
          {nestedSheet}
        </>
      }
      footer={
        <>
          <SubmitButton label={t('common.actions.save')} {...submission} />
          {footer}
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={label}
        hint={hint}
        autoFocus={initialName === ''}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submission.onPress}
      />
    </Sheet>
  );
}
