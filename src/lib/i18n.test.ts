import { afterEach, describe, expect, test, vi } from 'vitest';

import { translations } from '@/locales';

import { createI18n } from './i18n';

function listPlaceholders(messages: object, prefix = ''): string[] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [...new Set(value.match(/{{.+?}}/g))].map((placeholder) => `${prefix}${key} ${placeholder}`)
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

afterEach(() => vi.unstubAllGlobals());

describe.each([
  ['with Intl.PluralRules', Intl],
  ['without Intl.PluralRules, as on Hermes', { getCanonicalLocales: Intl.getCanonicalLocales }],
])('%s', (_, intl) => {
  test.each([
    [0, 'há 0 dias'],
    [1, 'há 1 dia'],
    [2, 'há 2 dias'],
    [1_000_000, 'há 1000000 dias'],
  ])('selects the Portuguese plural form of %i', (count, expected) => {
    vi.stubGlobal('Intl', intl);

    expect(createI18n('pt-BR').t('common.dates.daysAgo', { count })).toBe(expected);
  });
});

test('interpolates text without HTML escaping', () => {
  expect(createI18n('pt-BR').t('common.field.copy', { label: "Pão & D'Água" })).toBe("Copiar Pão & D'Água");
});

test('uses the same placeholders in both languages', () => {
  expect(listPlaceholders(translations.en).sort()).toEqual(listPlaceholders(translations['pt-BR']).sort());
});
