import '../global.css';

import type { ReactElement } from 'react';

import { AppProviders } from '@/components/providers/AppProviders';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Platform } from '@/platform/types';
import type { Backend } from '@/services/core/backend';

export interface AppProps {
  backend: Backend;
  platform: Platform;
}

export function App({ backend, platform }: AppProps): ReactElement {
  return (
    <AppProviders backend={backend} platform={platform}>
      <RootNavigator />
    </AppProviders>
  );
}
