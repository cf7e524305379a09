import type { Language } from '@vintem/domain';

import { usePlatform } from '@/platform/PlatformContext';
import { usePreferencesStore } from '@/store/preferences';

export function useLanguage(): Language {
  const { localization } = usePlatform();
  return usePreferencesStore((state) => state.language) ?? localization.getLanguage();
}
