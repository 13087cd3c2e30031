import type { Page } from '@playwright/test';
import path from 'node:path';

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
  await disconnect(page);
  await page.reload();
}

/** Wait until a query of the generated operation has been stored, so that it survives a restart. */
export async function waitForStoredQuery(page: Page, operationName: string) {
  await page.waitForFunction(
    (name) => Object.keys(localStorage).some((key) => key.startsWith('record.queryTime.') && key.includes(`"${name}"`)),
    operationName,
  );
}
