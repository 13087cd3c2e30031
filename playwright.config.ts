import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8090';

/** Without a result, Playwright uses the browser from `npx playwright install chromium`. */
function findChromium(): string | undefined {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  return process.env.CHROMIUM_PATH ?? directories.map((directory) => path.join(directory, 'chromium')).find(existsSync);
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'zh-CN',
    // The app shows Beijing time whatever the phone's zone, so every test runs in another one.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', use: { contextOptions: { reducedMotion: 'reduce' } } },
    ...['zh-CN', 'en'].map((locale) => ({
      name: `screenshots-${locale}`,
      testMatch: '*.screenshots.ts',
      timeout: 300_000,
      use: { locale, deviceScaleFactor: 2 },
    })),
  ],
  webServer: {
    command: `npx expo serve --port ${PREVIEW_PORT}`,
    cwd: 'dev',
    port: Number(PREVIEW_PORT),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
});
