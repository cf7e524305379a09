import { idSchema } from '@vintem/domain';
import { z } from 'zod';
import { dateSchema, instantSchema } from './fields';

const MAX_PAGE_SIZE = 100;
const DEFAULT_PAGE_SIZE = 25;

// Firestore timestamps and sortable ISO strings both end with the year 9999.
const YEAR_PATTERN = /^(19|2\d)\d\d-/;
const YEAR_ERROR = 'the year must be from 1900 to 2999';
const hasSupportedYear = (value: string): boolean => YEAR_PATTERN.test(value);

export const listQuerySchema = z.strictObject({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE)
    .meta({ type: 'integer', minimum: 1, maximum: MAX_PAGE_SIZE, default: DEFAULT_PAGE_SIZE }),
  cursor: z.string().optional().describe('The nextCursor of the previous page. Keep the other filters the same.'),
  updatedAfter: z.iso
    .datetime({ offset: true, error: 'must be a URL-encoded ISO 8601 instant, such as 2027-01-10T12:00:00Z' })
    .refine(hasSupportedYear, YEAR_ERROR)
    .optional()
    .describe('Lists what was created or changed after this instant, oldest change first. Combines only with unitId.'),
});

export const unitFilterShape = { unitId: idSchema.optional() };

const dateFilterSchema = dateSchema.refine(hasSupportedYear, YEAR_ERROR).optional();
export const dateFilterShape = {
  from: dateFilterSchema.describe('First São Paulo date of the field that the list is sorted by.'),
  to: dateFilterSchema.describe('Last such date, inclusive.'),
};

export type ListQuery = z.output<typeof listQuerySchema> & { unitId?: string; from?: string; to?: string };

const pageSchema = z.object({
  object: z.literal('list'),
  hasMore: z.boolean(),
  nextCursor: z.string().nullable(),
  nextUpdatedAfter: instantSchema.describe('After the last page, store this as the updatedAfter of the next sync.'),
});
export type Page<Item> = z.output<typeof pageSchema> & { data: Item[] };

export function createListSchema<Item>(id: string, itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return pageSchema.extend({ data: z.array(itemSchema) }).meta({ id });
}
