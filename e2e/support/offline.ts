import type { Page } from '@playwright/test';
import path from 'node:path';

import { openTab, pressButton } from './preview';
import { matchStart, t } from './translations';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

export function disconnect(page: Page) {
  return page.context().setOffline(true);
}

export function reconnect(page: Page) {
  return page.context().setOffline(false);
}

/** Start the app again without a connection. Its own files come from disk, as they do on a phone. */
export async function restartOffline(page: Page) {
  await page.route(`${new URL(page.url()).origin}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const fileName = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
    return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, fileName) });
  });
  // Chromium treats a page that came from no address as public, and asks before it reaches the loopback server.
  await page.context().grantPermissions(['local-network-access']);
  await disconnect(page);
  await page.reload();
}

/** Wait until a query survives a restart. `keyValues` are its operation's name and any of its parameter values. */
export async function waitForStoredQuery(page: Page, ...keyValues: string[]) {
  await page.waitForFunction(
    (values) =>
      Object.keys(localStorage).some(
        (key) => key.startsWith('record.queryTime.') && values.every((value) => key.includes(`"${value}"`)),
      ),
    keyValues,
  );
}

export async function openActionQueue(page: Page) {
  await openTab(page, t('tabs.profile'));
  await pressButton(page, matchStart('offline.queue.title'));
}
