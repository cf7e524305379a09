import { act } from '@testing-library/react-native';
import { AppState, BackHandler, Linking, type AppStateStatus } from 'react-native';

interface PhoneEvents {
  setAppState(status: AppStateStatus): Promise<void>;
  openLink(url: string): Promise<void>;
  pressHardwareBack(): Promise<void>;
  /** Advances the wall clock and the monotonic clock. */
  passTime(durationMs: number): void;
  /** Changes only the wall clock, as the user can in the phone's settings. */
  moveClock(offsetMs: number): void;
}

/** Call at the top of a test file. Replaces the event sources that Jest's React Native preset leaves inert. */
export function setUpPhoneEvents(): PhoneEvents {
  const appStateListeners = new Set<(status: AppStateStatus) => void>();
  const linkListeners = new Set<(event: { url: string }) => void>();
  const backListeners = new Set<() => unknown>();
  const getWallTimeMs = Date.now;
  let elapsedMs = 0;
  let clockOffsetMs = 0;
  // Frozen while the app is away, so that a boundary such as 4:59 does not depend on the machine's speed.
  let frozenTimeMs: number | null = null;
  const getMonotonicTimeMs = () => (frozenTimeMs ?? getWallTimeMs()) + elapsedMs;

  function createSubscriber<Listener>(listeners: Set<Listener>): jest.Mock {
    return jest.fn((_eventName: string, listener: Listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  }

  beforeAll(() => {
    jest.spyOn(AppState, 'addEventListener').mockImplementation(createSubscriber(appStateListeners));
    jest.spyOn(Linking, 'addEventListener').mockImplementation(createSubscriber(linkListeners));
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation(createSubscriber(backListeners));
    jest.spyOn(performance, 'now').mockImplementation(getMonotonicTimeMs);
    jest.spyOn(Date, 'now').mockImplementation(() => getMonotonicTimeMs() + clockOffsetMs);
  });
  afterEach(() => {
    elapsedMs = 0;
    clockOffsetMs = 0;
    frozenTimeMs = null;
  });

  return {
    setAppState: (status) =>
      act(async () => {
        if (status !== 'active') frozenTimeMs ??= getWallTimeMs();
        [...appStateListeners].forEach((listener) => listener(status));
        if (status === 'active') frozenTimeMs = null;
      }),
    openLink: (url) => act(async () => linkListeners.forEach((listener) => listener({ url }))),
    pressHardwareBack: () => act(async () => void [...backListeners].reverse().some((listener) => listener())),
    passTime(durationMs) {
      elapsedMs += durationMs;
    },
    moveClock(offsetMs) {
      clockOffsetMs += offsetMs;
    },
  };
}
