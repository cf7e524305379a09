import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

const mockListeners = new Set<(state: { isConnected: boolean | null }) => void>();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener: () => void) => {
    mockListeners.add(listener);
    return () => mockListeners.delete(listener);
  },
}));

beforeEach(() => mockListeners.clear());

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  mockListeners.forEach((netInfoListener) => netInfoListener({ isConnected }));

  expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
});

test('removes the listener on unsubscribe', () => {
  const unsubscribe = createNetwork().subscribe(jest.fn());

  unsubscribe();

  expect(mockListeners.size).toBe(0);
});

test('disables the third-party reachability check', () => {
  createNetwork();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
