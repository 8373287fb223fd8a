import { defineConfig } from '@playwright/test';

import { getLocalAddress } from './dev/emulatorConfig';
import { getChromiumOptions } from './dev/scripts/chromium';
import { EXPO_ENVIRONMENT } from './scripts/processes';

const appPort = getLocalAddress().ports.app;

export default defineConfig({
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${appPort}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    // On a busy machine a sheet can start to slide between Playwright's aim and its tap.
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'acceptance', testDir: 'tests/acceptance' },
    { name: 'screenshots', testDir: 'tests/screenshots', use: { deviceScaleFactor: 1.5 } },
  ],
  webServer: {
    command: `expo serve dev/dist --port ${appPort}`,
    port: appPort,
    env: EXPO_ENVIRONMENT,
  },
});
