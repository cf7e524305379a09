import { formatCnpj } from '@brazilian-utils/brazilian-utils/format-cnpj';
import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';

import type { ParseResult } from '../parseResult';

/** value is uppercase and has no separators. */
export type TaxId = { kind: 'cpf' | 'cnpj'; value: string };

const SEPARATORS = /[\s./-]/g;
const CPF_PATTERN = /^\d{11}$/;
const PARTIAL_CPF_PATTERN = /^\d{0,11}$/;
const CNPJ_PATTERN = /^[0-9A-Za-z]{14}$/;
// Version 2 accepts letters in the first 12 characters of a CNPJ.
const CNPJ_OPTIONS = { version: 2 } as const;

export function parseTaxId(input: string): ParseResult<TaxId> {
  const text = input.replace(SEPARATORS, '');

  if (CPF_PATTERN.test(text)) {
    if (!isValidCpf(text)) return { success: false, error: 'invalidCpf' };
    return { success: true, data: { kind: 'cpf', value: text } };
  }
  if (CNPJ_PATTERN.test(text)) {
    if (!isValidCnpj(text, CNPJ_OPTIONS)) return { success: false, error: 'invalidCnpj' };
    return { success: true, data: { kind: 'cnpj', value: text.toUpperCase() } };
  }
  return { success: false, error: 'invalidTaxId' };
}

/** Formats a stored tax ID, or a prefix of one: as a CPF up to 11 digits, otherwise as a CNPJ. */
export function formatTaxId(value: string): string {
  return PARTIAL_CPF_PATTERN.test(value) ? formatCpf(value) : formatCnpj(value, CNPJ_OPTIONS);
}

/** Formats the text of an input field. It never ends in a separator, so backspace always deletes a character. */
export function formatTaxIdInput(partialInput: string): string {
  return formatTaxId(partialInput.replace(/[^0-9A-Za-z]/g, ''));
}

/** A CNPJ is public and is shown whole; a CPF is personal data and is partly redacted. */
export function getTaxIdDisplay(value: string): string {
  return CPF_PATTERN.test(value) ? formatCpf(value, { obfuscate: true }).replace(/\*/g, '•') : formatTaxId(value);
}
