import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { languageSchema, type Role } from '@vintem/domain';
import type { TFunction } from 'i18next';
import { LOGINS } from '../../../dev/seed/logins';
import { getUsers } from '../../../functions/src/core/references';
import { createI18n } from '../../../src/lib/i18n';
import type { LocalServer } from '../../support/LocalServer';
import { startSharedServer } from '../../support/startSharedServer';
import { waitForTimeLeftInDay } from '../../support/waitForTimeLeftInDay';

const MAX_TEST_DURATION_MS = 240_000;
const NARROW_VIEWPORT = { width: 320, height: 640 };

/** Reports of conditions that the tests set up: refused or offline requests, and reduced motion. */
const EXPECTED_MESSAGES = [
  /^Failed to load resource|^WebSocket connection/,
  /@firebase\/firestore.*(WebChannel|Could not reach)/,
  /\[Reanimated\] Reduced motion setting is enabled/,
];

interface Fixtures {
  /** Keeps each test within one São Paulo day. */
  singleDay: void;
  /** The app's texts in the project's language, so that one test serves both languages. */
  t: TFunction;
  /** Opens `path` signed in as a fixture user or as a member of the seeded bakery, which tests only read. */
  openApp: (user: Role | { id: string } | null, path?: string) => Promise<void>;
  /** Saves the screen in light, in dark and at 320 wide, and checks its accessibility. Wait for its content first. */
  capture: (name: string) => Promise<void>;
}

export const test = base.extend<Fixtures, { server: LocalServer }>({
  server: [
    async ({}, provide) => {
      const server = await startSharedServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  singleDay: [
    ({}, provide) => waitForTimeLeftInDay(MAX_TEST_DURATION_MS).then(provide),
    { auto: true, timeout: 2 * MAX_TEST_DURATION_MS },
  ],

  page: async ({ page }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      const isExpected = EXPECTED_MESSAGES.some((pattern) => pattern.test(message.text()));
      if (['warning', 'error'].includes(message.type()) && !isExpected) problems.push(message.text());
    });
    // Metro's reload sockets would restart the app in the middle of a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    await provide(page);
    expect.soft([...new Set(problems)], 'console warnings and errors').toEqual([]);
  },

  t: ({ locale }, provide) => provide(createI18n(languageSchema.parse(locale)).t),

  openApp: ({ page, server }, provide) =>
    provide(async (user, path = '/') => {
      if (user) {
        const customToken = await createCustomToken(server, user);
        await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
        await page.goto('/blank');
        await page.evaluate((token) => localStorage.setItem('preview.customToken', token), customToken);
      }
      await page.goto(path);
    }),

  capture: ({ page, locale, viewport }, provide) =>
    provide(async (name) => {
      const saveScreenshot = async (variant: string) => {
        await waitForPaint(page);
        await page.screenshot({ path: `screenshots/${locale}/${name}.${variant}.png`, animations: 'disabled' });
      };

      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await saveScreenshot(colorScheme);
        expect.soft(await findAccessibilityViolations(page), `accessibility of ${name}, ${colorScheme}`).toEqual([]);
      }
      await page.setViewportSize(NARROW_VIEWPORT);
      await saveScreenshot('narrow');
      if (viewport) await page.setViewportSize(viewport);
    }),
});

export { expect };

async function createCustomToken({ context }: LocalServer, user: Role | { id: string }) {
  const users = getUsers(context);
  const snapshot =
    typeof user === 'string'
      ? (await users.where('email', '==', LOGINS[user].email).get()).docs[0]
      : await users.doc(user.id).get();
  return context.auth.createCustomToken(snapshot.id, {
    codeVerified: true,
    sessionVersion: snapshot.get('sessionVersion'),
  });
}

/** Layout measured by onLayout takes several frames to settle. */
function waitForPaint(page: Page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 6; frame += 1) await new Promise(requestAnimationFrame);
  });
}

async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    // A phone scrolls by touch, so a scroll view needs no keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
  );
}
