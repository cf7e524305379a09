import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, render } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';

import { App } from '@/App';
import { AppProviders } from '@/components/providers/AppProviders';
import { CompanyProvider } from '@/components/providers/CompanyProvider';
import { SessionProvider } from '@/components/providers/SessionProvider';
import { useAppServices } from '@/hooks/useAppServices';
import { createSecurePersistence, type Backend } from '@/services/core/backend';
import { useHomeStore } from '@/store/home';
import { storeLastActiveTime } from '@/services/core/sessionLock';
import { usePreferencesStore } from '@/store/preferences';
import { useSelectionStore } from '@/store/selection';
import { hideToast } from '@/store/toast';

import { createEmulatorBackend } from '../../dev/app/createEmulatorBackend';
import { LOOPBACK } from '../../dev/stack/settings';
import type { TestUser } from '../support/TestUser';
import { createTestPlatform, type TestPlatform } from './testPlatform';

interface LaunchOptions {
  /** Signs this user in before the app starts. */
  user?: TestUser;
  /** The link that launches the app, such as `vintem://sales`. */
  url?: string;
  /** Replaces the navigator, to test a hook or a component in the signed-in user's company. */
  content?: ReactElement;
  /** Emulator ports to use instead of the stack's. */
  ports?: Parameters<typeof createEmulatorBackend>[2];
}

interface RenderAppOptions extends LaunchOptions {
  platform?: TestPlatform;
}

export interface RunningApp {
  platform: TestPlatform;
  backend: Backend;
  setOnline(isOnline: boolean): Promise<void>;
  /** Closes the app. AsyncStorage and the secure store stay. */
  stop(): Promise<void>;
  /** Closes the app and starts it again on the same phone. */
  restart(options?: LaunchOptions): Promise<RunningApp>;
}

function SignedInContent({ children }: { children: ReactElement }): ReactElement | null {
  const sessionState = useStore(useAppServices().session.store);
  if (sessionState.status !== 'signedIn') return null;
  return (
    <SessionProvider key={sessionState.userId} userId={sessionState.userId}>
      <CompanyProvider>{children}</CompanyProvider>
    </SessionProvider>
  );
}

async function stopApp(): Promise<void> {
  await cleanup();
  await Promise.all(getApps().map(deleteApp));
  hideToast();
}

/** Closes the app and leaves the phone as after a new install. */
export async function resetPhone(): Promise<void> {
  await stopApp();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useHomeStore.setState(useHomeStore.getInitialState());
  useSelectionStore.setState(useSelectionStore.getInitialState());
  await AsyncStorage.clear();
}

/** Starts the whole app against the emulators, in English. Call `setUpAppTests()` at the top of the file. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RunningApp> {
  const { platform = createTestPlatform(), user, url, ports, content } = options;
  const backend = createEmulatorBackend(LOOPBACK, createSecurePersistence(platform.secureStorage), ports);
  if (user) {
    await signInWithCustomToken(backend.auth, user.customToken);
    await storeLastActiveTime(platform.secureStorage);
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url ?? null);

  await render(
    content ? (
      <AppProviders backend={backend} platform={platform}>
        <SignedInContent>{content}</SignedInContent>
      </AppProviders>
    ) : (
      <App backend={backend} platform={platform} />
    ),
  );

  return {
    platform,
    backend,
    setOnline: (isOnline) => act(async () => platform.setOnline(isOnline)),
    stop: stopApp,
    async restart(launchOptions) {
      await stopApp();
      return renderApp({ platform, ...launchOptions });
    },
  };
}
