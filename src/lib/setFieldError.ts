import { DomainError } from '@vintem/domain';
import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

/**
 * Shows a server error on the field that its `param` names, with the error code as the message, as schemas do.
 * Returns false if `fields` has no such field: the caller then shows the error elsewhere.
 */
export function setFieldError<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  error: unknown,
  fields: readonly FieldPath<Values>[],
): boolean {
  if (!(error instanceof DomainError)) return false;

  const field = fields.find((name) => error.param === name || error.param?.startsWith(`${name}.`));
  if (field !== undefined) setError(field, { type: 'server', message: error.code }, { shouldFocus: true });
  return field !== undefined;
}
