import { deleteApp, getApp, getApps } from 'firebase/app';
import type { ReactElement } from 'react';

import type { AppProps } from '@/App';

import { createTestPlatform } from './testPlatform';

const mockPlatform = createTestPlatform();
const mockRegisterRootComponent = jest.fn<void, [() => ReactElement<AppProps>]>();

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: mockRegisterRootComponent }));
jest.mock('@/App', () => ({ App: () => null }));
jest.mock('@/platform/native/createNativePlatform', () => ({ createNativePlatform: () => mockPlatform }));

afterEach(() => Promise.all(getApps().map(deleteApp)));

function loadReleaseEntryPoint(projectId: string): void {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'test-key',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'test-app',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
  });
  jest.requireActual('../../index');
}

test('the release entry point names a missing setting', () => {
  expect(() => loadReleaseEntryPoint('')).toThrow('EXPO_PUBLIC_FIREBASE_PROJECT_ID must be set');
});

test('the release entry point registers the app with the native platform and the configured project', () => {
  loadReleaseEntryPoint('demo-release');

  expect(mockRegisterRootComponent.mock.lastCall?.[0]().props.platform).toBe(mockPlatform);
  expect(getApp().options).toEqual({ apiKey: 'test-key', appId: 'test-app', projectId: 'demo-release' });
});

test('the development build on a phone uses the native platform and the emulators of the given host', () => {
  const { createPhoneProps } = jest.requireActual<typeof import('../../dev/app/createPhoneProps')>(
    '../../dev/app/createPhoneProps',
  );
  const { platform, backend } = createPhoneProps('127.0.0.1');

  expect(platform).toBe(mockPlatform);
  expect(backend.auth.emulatorConfig).toMatchObject({ host: '127.0.0.1', port: 9099 });
});
