import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Translates a form error whose message is an error code. Any other message, such as zod's default, gets generic text. */
export function useFieldErrorMessage(error: Pick<FieldError, 'message'> | undefined): string | undefined {
  const { t } = useTranslation();
  if (!error) return undefined;
  return t(`errors.${error.message}`, { defaultValue: t('common.field.invalid'), nsSeparator: false });
}
