import { DomainError, isErrorCode } from '@vintem/domain';
import type { z } from 'zod';

export function toDomainError(error: z.ZodError): DomainError {
  const [issue] = error.issues;
  const param = issue?.path.join('.') || null;
  const code = isErrorCode(issue?.message) ? issue.message : 'invalidRequest';
  return new DomainError(code, { param, message: `${param ?? 'request'}: ${issue?.message}` });
}

/** Throws a DomainError that names the first invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw toDomainError(result.error);
  return result.data;
}
