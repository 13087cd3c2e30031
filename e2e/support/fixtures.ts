import { test as base, expect } from '@playwright/test';

import { i18n } from '@/config/i18n';

import { postponePastMidnight } from './clock';
import { openPreview } from './preview';
import { startTestServer, type Account, type TestServer } from './testServer';

interface TestFixtures {
  /** Open the app, signed in as `account` or signed out. */
  openApp: (account?: Account) => Promise<void>;
  /** The worker's server, reset for this test. */
  server: TestServer;
  /** Whether `server` holds the demo agency instead of a new installation. */
  hasDemoData: boolean;
}

export const test = base.extend<TestFixtures, { workerServer: TestServer }>({
  hasDemoData: [false, { option: true }],
  page: async ({ page, locale }, provide) => {
    await i18n.changeLanguage(locale);
    await provide(page);
  },
  workerServer: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stopServer();
    },
    { scope: 'worker' },
  ],
  server: async ({ workerServer, hasDemoData }, provide, testInfo) => {
    await postponePastMidnight(testInfo);
    await workerServer.resetServer({ hasDemoData });
    await provide(workerServer);
  },
  openApp: async ({ page, server }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide((account) => openPreview(page, server, account));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
