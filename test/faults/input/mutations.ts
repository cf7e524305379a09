import * as fc from 'fast-check';
import { FIRST_SEED, RANDOM_INPUT_COUNT } from '../settings';

const PLACEHOLDER = '<mutation>';
const NESTING_DEPTH = 20_000;
const ERROR_EXCERPT_LENGTH = 80;

/** Replaces one field of a valid request. */
export interface Mutation {
  path: string[];
  /** JSON text, which can hold what JSON.stringify cannot write: 1e999, `__proto__`, thousands of levels. */
  json: string;
  /** No field accepts this value. Otherwise it is near a valid one, and the server may accept it. */
  isMalformed: boolean;
}

export const DEEP_ARRAY_JSON = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
export const DEEP_OBJECT_JSON = `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`;
export const OVERSIZED_STRING_JSON = JSON.stringify('x'.repeat(1_100_000));

const MALFORMED_JSON = ['1e999', '[[null]]', DEEP_ARRAY_JSON, OVERSIZED_STRING_JSON];
const OBJECT_JSON = ['{"__proto__":{"role":"owner"}}', '{"toString":1,"length":1e9}', DEEP_OBJECT_JSON];
const EDGE_NUMBERS = [0, -1, 0.5, 2 ** 31, 100_000_000_000, Number.MAX_SAFE_INTEGER, 1e308];
const EDGE_STRINGS = ['', ' ', '..', 'a/b', '__x__', '__proto__', '\u0000', '\ud800', 'a\r\nb', '%', 'e30.e30.'];
const EDGE_DATES = ['0000-01-01', '0001-01-01', '0099-12-31', '1969-12-31', '2027-02-30', '9999-12-31'];
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}/;

export function applyMutation(request: unknown, { path, json }: Mutation): string {
  return JSON.stringify(replaceField(request, path)).replace(`"${PLACEHOLDER}"`, () => json);
}

/** The edge cases of every field of `request`, then random replacements and insertions. */
export async function generateMutations(request: unknown): Promise<Mutation[]> {
  const fields = listFields(request, []);
  const edgeCases = fields.flatMap(({ path, value }) => [
    ...MALFORMED_JSON.map((json) => ({ path, json, isMalformed: true })),
    ...OBJECT_JSON.map((json) => ({ path, json, isMalformed: typeof value !== 'object' })),
    ...listNearValues(value).map((nearValue) => ({ path, json: JSON.stringify(nearValue), isMalformed: false })),
  ]);
  const randomMutation = fc
    .constantFrom(...fields)
    .chain(({ path, value }) => createJsonArbitrary(value).map((json) => ({ path, json, isMalformed: false })));
  return [...edgeCases, ...(await fc.sample(randomMutation, { seed: FIRST_SEED, numRuns: RANDOM_INPUT_COUNT }))];
}

export function describeMutation({ path, json }: Mutation): string {
  return `FAULT_FIRST_SEED=${FIRST_SEED} ${path.join('.') || 'body'}=${json.slice(0, ERROR_EXCERPT_LENGTH)}`;
}

function listNearValues(value: unknown): unknown[] {
  if (typeof value === 'number') return [null, String(value), ...EDGE_NUMBERS];
  if (typeof value !== 'string') return [null, 1, 'true', []];
  if (!DATE_PATTERN.test(value)) return [null, 1, ...EDGE_STRINGS, `${value}/x`, `${value}\u0000`, `${value}\udc00`];
  const dates = EDGE_DATES.map((date) => value.replace(DATE_PATTERN, date));
  return [null, 1, '', ...dates, '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.999-23:59'];
}

function createJsonArbitrary(value: unknown): fc.Arbitrary<string> {
  const anyJson = fc.json({ stringUnit: 'binary' });
  if (typeof value !== 'string') return anyJson;
  const insertion = fc
    .tuple(fc.nat(value.length), fc.nat(2), fc.string({ unit: 'binary', maxLength: 3 }))
    .map(([index, deletedCount, text]) => value.slice(0, index) + text + value.slice(index + deletedCount));
  return fc.oneof(
    anyJson,
    insertion.map((text) => JSON.stringify(text)),
  );
}

function listFields(value: unknown, path: string[]): { path: string[]; value: unknown }[] {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [{ path, value }, ...children.flatMap(([key, child]) => listFields(child, [...path, key]))];
}

function replaceField(value: unknown, [key, ...path]: string[]): unknown {
  if (key === undefined || typeof value !== 'object' || value === null) return PLACEHOLDER;
  const entries = Object.entries(value).map(([name, child]) => [
    name,
    name === key ? replaceField(child, path) : child,
  ]);
  return Array.isArray(value) ? entries.map(([, child]) => child) : Object.fromEntries(entries);
}
