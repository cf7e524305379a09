import { getLocales } from 'expo-localization';

import type { Localization } from '@/platform/types';

export const localization: Localization = {
  getLanguage: () => (getLocales()[0]?.languageCode === 'en' ? 'en' : 'pt-BR'),
};
