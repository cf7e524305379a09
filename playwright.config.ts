import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/stack/prerequisites';
import { getLocalUrl } from './dev/stack/settings';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/support/globalSetup.ts',
  outputDir: 'test-results/browser',
  workers: 2,
  // The Firestore emulator can drop a change when a write meets a listener that is opening. A retried test shows as flaky.
  retries: 1,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: getLocalUrl('metro'),
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: ['pt-BR', 'en'].map((locale) => ({ name: locale, use: { locale } })),
});
