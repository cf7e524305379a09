import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { nameSchema } from '@vintem/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner, ConfirmSheet, FormTextField, Sheet } from '@/components/ui';
import { WriteButton } from '@/components/WriteButton';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { setFieldError } from '@/lib/setFieldError';
import { showToast } from '@/store/toast';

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
}: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const form = useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { name: initialName } });
  const { isDirty, errors } = form.formState;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const save = useMutation({
    mutationFn: (name: string) => onSave(name),
    onSuccess() {
      onClose();
      showToast(successMessage);
    },
    onError(error) {
      if (!setFieldError(form.setError, error, ['name'])) form.setError('root', { message: getErrorMessage(error) });
    },
  });
  const submit = form.handleSubmit(({ name }) => {
    if (name === initialName) onClose();
    else if (!save.isPending) save.mutate(name);
  });

  function requestClose(): void {
    if (save.isPending) return;
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={requestClose}
      title={title}
      footer={
        <>
          {errors.root?.message ? <Banner tone="negative" message={errors.root.message} /> : null}
          <WriteButton label={t('common.actions.save')} isLoading={save.isPending} onPress={submit} />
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
        onSubmitEditing={() => submit()}
      />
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
    </Sheet>
  );
}
