import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { fontAssets, ToastHost } from '@/components/ui';
import { AppServicesContext } from '@/hooks/useAppServices';
import { useLanguage } from '@/hooks/useLanguage';
import { createI18n } from '@/lib/i18n';
import { PlatformProvider } from '@/platform/PlatformContext';
import type { Platform } from '@/platform/types';
import { createAppServices, type AppServices } from '@/services/core/appServices';
import type { Backend } from '@/services/core/backend';
import { usePreferencesStore } from '@/store/preferences';
import { useSelectionStore } from '@/store/selection';

import { LockOverlayProvider } from './LockOverlayProvider';
import { ThemeProvider } from './ThemeProvider';

interface AppProvidersProps {
  backend: Backend;
  platform: Platform;
  children: ReactNode;
}

/** Keeps the splash screen up until the fonts, the stored state and the session are known. */
export function AppProviders({ backend, platform, children }: AppProvidersProps): ReactElement | null {
  const services = useRunningServices(backend, platform);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionKnown = useStore(services.session.store, (state) => state.status !== 'starting');
  const isReady = isSessionKnown && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) platform.splashScreen.hide();
  }, [isReady, platform]);

  if (!isReady) return null;
  return (
    <PlatformProvider platform={platform}>
      <AppServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <LanguageProvider>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <StatusBar style="auto" />
                  <ThemeProvider>
                    <LockOverlayProvider>
                      <ErrorBoundary>{children}</ErrorBoundary>
                      <ToastHost />
                    </LockOverlayProvider>
                  </ThemeProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </LanguageProvider>
        </QueryClientProvider>
      </AppServicesContext>
    </PlatformProvider>
  );
}

function useRunningServices(backend: Backend, platform: Platform): AppServices {
  const [services] = useState(() => createAppServices(backend, platform));

  useEffect(() => {
    void platform.screenPrivacy.enable();
    void platform.files.clearExportDirectory();
    const startup = Promise.all([
      services.storedCopies.load(),
      services.sessionLock.load(),
      usePreferencesStore.persist.rehydrate(),
      useSelectionStore.persist.rehydrate(),
    ]).then(services.start);
    return () => void startup.then((stopServices) => stopServices());
  }, [platform, services]);

  return services;
}

function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const language = useLanguage();
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
