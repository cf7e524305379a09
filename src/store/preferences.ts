import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/locales';

interface PreferencesState {
  areAmountsHidden: boolean;
  /** `null` follows the phone's language. */
  language: Language | null;
  toggleAmountsHidden: () => void;
  setLanguage: (language: Language | null) => void;
}

export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      areAmountsHidden: false,
      language: null,
      toggleAmountsHidden: () => set((state) => ({ areAmountsHidden: !state.areAmountsHidden })),
      setLanguage: (language) => set({ language }),
    }),
    { name: 'preferences', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
