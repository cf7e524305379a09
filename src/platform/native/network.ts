import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/platform/types';

export function createNetwork(): Network {
  // NetInfo's reachability check polls a third-party host, which says nothing about this app's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, which must not disable the app.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
