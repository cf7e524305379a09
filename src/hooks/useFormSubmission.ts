import { useMutation } from '@tanstack/react-query';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { setFieldError } from '@/lib/setFieldError';

/** The props of a `SubmitButton`. */
interface FormSubmission {
  onPress: () => void;
  isLoading: boolean;
  error: Error | null;
}

/** Validates `form` and calls `submit`, once at a time. A server error that names one of `fields` goes to that field. */
export function useFormSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  fields: readonly FieldPath<Input>[],
  submit: (values: Output) => Promise<void>,
): FormSubmission {
  const submission = useMutation({
    mutationFn: (values: Output) =>
      submit(values).catch((error: unknown) => {
        if (!setFieldError(form.setError, error, fields)) throw error;
      }),
  });
  const submitForm = form.handleSubmit((values) => {
    if (!submission.isPending) submission.mutate(values);
  });

  return { onPress: () => void submitForm(), isLoading: submission.isPending, error: submission.error };
}
