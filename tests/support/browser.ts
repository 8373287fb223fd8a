import { randomUUID } from 'node:crypto';

import {
  test as baseTest,
  expect,
  type BrowserContext,
  type Locator,
  type Page,
} from '@playwright/test';

import { LocalBackend } from '../../dev/backend/LocalBackend';
import type { Evening } from '../../dev/seed/evening';
import { seedEvening } from '../../dev/seed/seedEvening';
import { TEST_PASSWORD } from '../../dev/testLogins';

/** Warnings that come from the browser build of a library, or from a setting or an outage that a test chose. */
const IGNORED_WARNINGS = [
  /props\.pointerEvents is deprecated/,
  /Failed to load resource/,
  /@firebase\/firestore/,
  /useNativeDriver/,
  /Reduced motion setting is enabled/,
  /^WebSocket connection to .*\/(hot|message)' failed/,
];

export async function signIn(page: Page, account: { email: string }) {
  await page.getByLabel('Email', { exact: true }).fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await getButton(page, 'Sign in').tap();
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name: new RegExp(`^${name}(, \\d+ new)?$`) }).tap();
}

async function closeDevice(context: BrowserContext) {
  await Promise.allSettled(context.pages().map((page) => page.evaluate('releaseListeners()')));
  await context.close();
}

interface Fixtures {
  /** Opens the app on a new device, signed in as `account`, or on Sign-in without one. */
  openDevice: (account?: { email: string }) => Promise<Page>;
}

interface WorkerFixtures {
  /** Sets data up and reads it back, on the project that the app uses. */
  backend: LocalBackend;
  /** The sample data of `npm run dev`, shared by the tests of one worker. */
  evening: Evening;
}

export const test = baseTest.extend<Fixtures, WorkerFixtures>({
  backend: [
    async ({ browserName: _browserName }, provide) => {
      const backend = new LocalBackend();
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker' },
  ],
  evening: [
    async ({ backend }, provide) =>
      provide(await seedEvening(backend, `.${randomUUID().slice(0, 4)}`)),
    { scope: 'worker', timeout: 240_000 },
  ],
  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const warnings: string[] = [];
    await provide(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => warnings.push(String(error.stack)));
      page.on('console', (message) => {
        const isWarning = ['warning', 'error'].includes(message.type());
        if (isWarning && !IGNORED_WARNINGS.some((pattern) => pattern.test(message.text())))
          warnings.push(message.text());
      });
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', {
        insets: { top: 47, bottom: 24 },
      });
      await page.goto('/');
      if (account) await signIn(page, account);
      return page;
    });
    await Promise.all(contexts.map(closeDevice));
    expect([...new Set(warnings)], 'console warnings').toEqual([]);
  },
});

export { expect };
