import { expect, test } from 'vitest';
import { descriptionSchema, nameSchema, userIdSchema } from './fields';

test('removes half of an emoji from a name or a description, and keeps a whole one', () => {
  expect(nameSchema.parse('Padaria 🥖 \ud83e')).toBe('Padaria 🥖');
  expect(descriptionSchema.parse('\udd56Pão')).toBe('Pão');
});

test('collapses the whitespace inside a name', () => {
  expect(nameSchema.parse(' Shopping  Sul\n2 ')).toBe('Shopping Sul 2');
});

test('treats a name of only half an emoji as empty', () => {
  expect(nameSchema.safeParse('\ud83e').error?.issues[0]?.message).toBe('required');
});

test('refuses a user ID that Firestore reserves', () => {
  expect(userIdSchema.safeParse('__x__').success).toBe(false);
});
