import { idSchema } from '@vintem/domain';
import { z } from 'zod';
import { errorSchema } from '../errors';

interface JsonContent<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

export const idParamsSchema = z.object({ id: idSchema });

export function describeJson<Schema extends z.ZodType>(description: string, schema: Schema): JsonContent<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export const ERROR_RESPONSES = {
  '4XX': describeJson('The request was refused and changed nothing. After 429, wait for Retry-After.', errorSchema),
  '5XX': describeJson('Retry the request, with the same Idempotency-Key if it had one.', errorSchema),
};
