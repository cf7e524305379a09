import { formatPhone } from '@brazilian-utils/brazilian-utils/format-phone';
import { getPixKeyInfo } from '@brazilian-utils/brazilian-utils/get-pix-key-info';

import type { ParseResult } from '../parseResult';
import { formatTaxId, getTaxIdDisplay, parseTaxId } from './taxId';

export const pixKeyTypes = ['cpf', 'cnpj', 'phone', 'email', 'evp'] as const;
export type PixKeyType = (typeof pixKeyTypes)[number];
export type PixKey = { type: PixKeyType; value: string };

const COUNTRY_CODE = '+55';
const REDACTION = '•••••';
// Text copied from a contacts or messaging app contains zero-width characters, direction marks and Unicode hyphens.
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;
const UNICODE_HYPHENS = /[\u2010-\u2015]/g;
const ELEVEN_DIGITS = /^\d{11}$/;
const FORMATTED_CPF = /^\d{3}[ .]?\d{3}[ .]?\d{3}[ ./-]\d{2}$/;
const MOBILE_PHONE = /^\+55\d{2}9\d{8}$/;

/** Returns two keys, the CPF first, when input is 11 digits that are both a CPF and a mobile number; otherwise one. */
export function parsePixKey(input: string): ParseResult<PixKey[]> {
  const text = input.replace(INVISIBLE_CHARACTERS, '').replace(UNICODE_HYPHENS, '-').replace(/\s+/g, ' ').trim();
  const keys = listCandidateKeys(text).filter((key) => key !== null);
  return keys.length > 0 ? { success: true, data: keys } : { success: false, error: 'invalidPixKey' };
}

export function formatPixKey({ type, value }: PixKey): string {
  switch (type) {
    case 'cpf':
    case 'cnpj':
      return formatTaxId(value);
    case 'phone':
      return formatPhone(value.slice(COUNTRY_CODE.length), { mask: 'nanp' });
    case 'email':
    case 'evp':
      return value;
  }
}

/** Formats key with its personal data partly redacted. */
export function getPixKeyDisplay(key: PixKey): string {
  const { type, value } = key;
  switch (type) {
    case 'cpf':
    case 'cnpj':
      return getTaxIdDisplay(value);
    case 'phone':
      return formatPixKey(key).replace(/\d{5}/, REDACTION);
    case 'email': {
      const atIndex = value.indexOf('@');
      return value.slice(0, Math.min(2, atIndex - 1)) + REDACTION + value.slice(atIndex);
    }
    case 'evp':
      return value.slice(0, 8) + REDACTION + value.slice(-4);
  }
}

function listCandidateKeys(text: string): (PixKey | null)[] {
  if (ELEVEN_DIGITS.test(text)) return [getTaxIdKey(text), detectKey(COUNTRY_CODE + text)];
  // getPixKeyInfo would read a formatted CPF with a wrong check digit as a phone number.
  if (FORMATTED_CPF.test(text)) return [getTaxIdKey(text)];
  return [detectKey(text)];
}

function getTaxIdKey(text: string): PixKey | null {
  const result = parseTaxId(text);
  return result.success ? { type: result.data.kind, value: result.data.value } : null;
}

function detectKey(text: string): PixKey | null {
  const key = getPixKeyInfo(text);
  // getPixKeyInfo also accepts subscriber numbers that start with 6, 7 or 8; mobile numbers start with 9.
  return key?.type === 'phone' && !MOBILE_PHONE.test(key.value) ? null : key;
}
