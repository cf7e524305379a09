import { expect, test } from 'vitest';
import { parsePixKeyInput, pixKeyInputSchema } from './pixKeyInput';

test('detects the type of an unambiguous key, whatever was chosen before', () => {
  expect(parsePixKeyInput({ text: ' Loja@Example.com ', type: 'cpf' })).toEqual({
    success: true,
    data: { type: 'email', value: 'loja@example.com' },
  });
});

test('requires a type for digits that are both a CPF and a mobile number', () => {
  expect(parsePixKeyInput({ text: '11900000083', type: null })).toEqual({ success: false, error: 'ambiguousPixKey' });
});

test.each([
  ['cpf', '11900000083'],
  ['phone', '+5511900000083'],
] as const)('resolves ambiguous digits as the chosen %s', (type, value) => {
  expect(pixKeyInputSchema.parse({ text: '11900000083', type })).toEqual({ type, value });
});

test.each([
  [' ', 'required'],
  ['loja', 'invalidPixKey'],
])('reports "%s" as %s', (text, errorCode) => {
  expect(pixKeyInputSchema.safeParse({ text, type: null }).error?.issues[0]?.message).toBe(errorCode);
});
