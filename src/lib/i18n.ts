import { createInstance, type i18n } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { translations, type Language } from '@/locales';

const PLURAL_SUFFIX = /_other$/;

/**
 * Hermes has no Intl.PluralRules, so i18next selects `_one` for 1 and `_other` for the rest. Engines that have it
 * select `_one` for 0 and `_many` for millions in Portuguese. Copying `_other` to `_zero` and `_many` gives every
 * engine the result of Hermes.
 */
function addPluralForms(messages: object): Record<string, unknown> {
  const result: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(messages)) {
    result[key] = typeof value === 'object' && !Array.isArray(value) ? addPluralForms(value) : value;
    if (PLURAL_SUFFIX.test(key)) {
      result[key.replace(PLURAL_SUFFIX, '_zero')] ??= value;
      result[key.replace(PLURAL_SUFFIX, '_many')] ??= value;
    }
  }
  return result;
}

/** Returns an initialized instance. The resources are bundled, so initialization is synchronous. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.use(initReactI18next).init({
    lng: language,
    fallbackLng: 'pt-BR',
    resources: {
      'pt-BR': { translation: addPluralForms(translations['pt-BR']) },
      en: { translation: addPluralForms(translations.en) },
    },
    // React renders strings as text, so HTML escaping would corrupt names such as "Pão & Cia".
    interpolation: { escapeValue: false },
  });
  return instance;
}
