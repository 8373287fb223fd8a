import { defineConfig } from '@playwright/test';
import which from 'which';

import { getLocalAddress } from './dev/emulatorConfig';
import { EXPO_ENVIRONMENT } from './scripts/processes';

const appPort = getLocalAddress().ports.app;

function findChromium(): string {
  const names = [
    String(process.env.CHROMIUM_PATH ?? 'chromium'),
    'chromium-browser',
    'google-chrome',
  ];
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${appPort}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      // Firestore probes a public URL after a transport error.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
    },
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
