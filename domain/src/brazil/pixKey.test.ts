import { describe, expect, test } from 'vitest';

import { formatPixKey, getPixKeyDisplay, parsePixKey, type PixKey } from './pixKey';

const UUID = '5b0e7c1a-92d4-4f6b-8a31-c7d2e9f04a68';

describe('parsePixKey', () => {
  test.each([
    ['39053344705', 'cpf', '39053344705'],
    ['219.876.543-82', 'cpf', '21987654382'],
    ['219876543/82', 'cpf', '21987654382'],
    ['21787654320', 'cpf', '21787654320'],
    ['7k.2m9.p4r/0001-31', 'cnpj', '7K2M9P4R000131'],
    ['(21) 98765-4382', 'phone', '+5521987654382'],
    ['5521987654382', 'phone', '+5521987654382'],
    ['55991234567', 'phone', '+5555991234567'],
    ['\u202A+55\u00A021\u00A098765\u20114382\u202C', 'phone', '+5521987654382'],
    [' Financeiro@Aurora.example\n', 'email', 'financeiro@aurora.example'],
    [UUID.toUpperCase(), 'evp', UUID],
  ])('parses %j as %s %s', (input, type, value) => {
    expect(parsePixKey(input)).toEqual({ success: true, data: [{ type, value }] });
  });

  test('returns both keys for 11 digits that are a CPF and a mobile number', () => {
    expect(parsePixKey('21987654382')).toEqual({
      success: true,
      data: [
        { type: 'cpf', value: '21987654382' },
        { type: 'phone', value: '+5521987654382' },
      ],
    });
  });

  test.each([
    ['empty input', ''],
    ['a formatted CPF with a wrong check digit', '219.876.543-83'],
    ['a landline', '(21) 3456-7890'],
    ['a subscriber number that does not start with 9', '(21) 78765-4321'],
    ['an e-mail address of 78 characters', `${'a'.repeat(63)}@aurora.example`],
    ['a truncated UUID', UUID.slice(0, -1)],
  ])('rejects %s', (_, input) => {
    expect(parsePixKey(input)).toEqual({ success: false, error: 'invalidPixKey' });
  });
});

describe.each<PixKey & { formatted: string; display: string }>([
  { type: 'cpf', value: '21987654382', formatted: '219.876.543-82', display: '•••.876.543-••' },
  { type: 'cnpj', value: '7K2M9P4R000131', formatted: '7K.2M9.P4R/0001-31', display: '7K.2M9.P4R/0001-31' },
  { type: 'phone', value: '+5521987654382', formatted: '(21) 98765-4382', display: '(21) •••••-4382' },
  { type: 'phone', value: '+5555991234567', formatted: '(55) 99123-4567', display: '(55) •••••-4567' },
  {
    type: 'email',
    value: 'financeiro@aurora.example',
    formatted: 'financeiro@aurora.example',
    display: 'fi•••••@aurora.example',
  },
  { type: 'email', value: 'jo@aurora.example', formatted: 'jo@aurora.example', display: 'j•••••@aurora.example' },
  { type: 'evp', value: UUID, formatted: UUID, display: '5b0e7c1a•••••4a68' },
])('$type key $value', ({ formatted, display, ...key }) => {
  test(`is formatted as ${formatted}`, () => {
    expect(formatPixKey(key)).toBe(formatted);
  });

  test(`is displayed as ${display}`, () => {
    expect(getPixKeyDisplay(key)).toBe(display);
  });

  test('parses unambiguously once formatted', () => {
    expect(parsePixKey(formatPixKey(key))).toEqual({ success: true, data: [key] });
  });
});
