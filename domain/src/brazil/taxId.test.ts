import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatTaxId, formatTaxIdInput, getTaxIdDisplay, parseTaxId } from './taxId';

test.each([
  ['390.533.447-05', 'cpf', '39053344705'],
  ['\t390 533 447/05\n', 'cpf', '39053344705'],
  ['47.291.836/0001-56', 'cnpj', '47291836000156'],
  ['7k.2m9.p4r/0001-31', 'cnpj', '7K2M9P4R000131'],
])('parseTaxId parses %j as %s %s', (input, kind, value) => {
  expect(parseTaxId(input)).toEqual({ success: true, data: { kind, value } });
});

test.each([
  ['390.533.447-06', 'invalidCpf'],
  ['222.222.222-22', 'invalidCpf'],
  ['47.291.836/0001-57', 'invalidCnpj'],
  ['7K2M9P4S000131', 'invalidCnpj'],
  ['00.000.000/0000-00', 'invalidCnpj'],
  ['390_533_447_05', 'invalidTaxId'],
  ['390.533.447-05x', 'invalidTaxId'],
  ['7K2M9P4R000', 'invalidTaxId'],
  ['', 'invalidTaxId'],
])('parseTaxId rejects %j with %s', (input, error) => {
  expect(parseTaxId(input)).toEqual({ success: false, error });
});

test.each([
  ['39053344705', '390.533.447-05'],
  ['7K2M9P4R000131', '7K.2M9.P4R/0001-31'],
])('formatTaxId formats %s as %s', (value, expected) => {
  expect(formatTaxId(value)).toBe(expected);
});

test.each([
  ['', ''],
  ['390.', '390'],
  ['3905', '390.5'],
  ['472.918.360-001', '47.291.836/0001'],
  ['7k2', '7K.2'],
  ['47.291.836/0001-569', '47.291.836/0001-56'],
])('formatTaxIdInput formats %j as %j', (input, expected) => {
  expect(formatTaxIdInput(input)).toBe(expected);
});

test('formatTaxIdInput preserves every character typed one at a time', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9A-Za-z]{0,14}$/), (input) => {
      const text = [...input].reduce((current, character) => formatTaxIdInput(current + character), '');
      expect(text.replace(/[./-]/g, '')).toBe(input.toUpperCase());
    }),
    { seed: 1 },
  );
});

test.each([
  ['39053344705', '•••.533.447-••'],
  ['47291836000156', '47.291.836/0001-56'],
])('getTaxIdDisplay displays %s as %s', (value, expected) => {
  expect(getTaxIdDisplay(value)).toBe(expected);
});
