import { DomainError, isErrorCode } from '@vintem/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that translates a thrown error or an error code. Anything else reads as an internal error. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();

  return useCallback(
    (error) => {
      const code = error instanceof DomainError ? error.code : error;
      return t(`errors.${isErrorCode(code) ? code : 'internal'}`, { defaultValue: t('errors.internal') });
    },
    [t],
  );
}
