import { test as base, expect } from '@playwright/test';

import { i18n } from '@/config/i18n';

import { openPreview } from './preview';
import { startTestServer, type Account, type TestServer } from './testServer';

interface TestFixtures {
  /** Open the app, signed in as `account` or signed out. */
  openApp: (account?: Account) => Promise<void>;
  /** The worker's shared server. With `test.use({ hasOwnServer: true })`, a new installation whose clock may move. */
  server: TestServer;
  hasOwnServer: boolean;
}

export const test = base.extend<TestFixtures, { sharedServer: TestServer }>({
  hasOwnServer: [false, { option: true }],
  page: async ({ page, locale }, provide) => {
    await i18n.changeLanguage(locale);
    await provide(page);
  },
  sharedServer: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stopServer();
    },
    { scope: 'worker' },
  ],
  server: async ({ sharedServer, hasOwnServer }, provide) => {
    const ownServer = hasOwnServer ? await startTestServer() : null;
    await provide(ownServer ?? sharedServer);
    await ownServer?.stopServer();
  },
  openApp: async ({ page, server }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide((account) => openPreview(page, server, account));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
