import type { Page } from '@playwright/test';

import type { Account, TestServer } from './testServer';
import { t } from './translations';

export async function openPreview(page: Page, server: Pick<TestServer, 'url'>, account?: Account) {
  const storedValues = {
    serverUrl: server.url,
    ...(account && {
      'secure.token': account.token,
      'record.person': JSON.stringify({ ...account, api: undefined, token: undefined }),
    }),
  };
  // Any file of the preview's origin gives access to its storage without starting the app.
  await page.goto('/metadata.json');
  await page.evaluate((values) => {
    localStorage.clear();
    Object.assign(localStorage, values);
  }, storedValues);
  await page.goto('/');
}

/** Covered screens stay in the DOM, so text is matched among visible elements only. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
}

/** Press a button of the topmost dialog or sheet, or else of the screen. A string must match the whole label. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function openTab(page: Page, label: string) {
  // A count may precede the label, and "Me" must not match "Meetings".
  const name = new RegExp(`${label}$`);
  await page.getByRole('tablist').last().getByRole('tab', { name }).click();
}

/** Select a chip or a segment. `openTab` is for the bottom tab bar. */
export async function selectTab(page: Page, label: string) {
  await page.getByRole('tab', { name: label }).click();
}

export async function selectMenuAction(page: Page, label: string) {
  await pressButton(page, t('common.more'));
  await pressButton(page, new RegExp(`^${label}`));
}

export async function pickDateTime(page: Page, label: RegExp, localTime: string) {
  await pressButton(page, label);
  await page.getByLabel('Date and time').fill(localTime);
  await pressButton(page, t('common.confirm'));
}

/** Run `startDownload`, and return the name of the file that it shares. */
export async function getDownloadName(page: Page, startDownload: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return download.suggestedFilename();
}

/** Return the arguments with which the app called a device function that has no browser equivalent. */
export function getDeviceCalls(page: Page, functionName: string) {
  return page.evaluate(
    (name) => window.deviceCalls.filter((call) => call.name === name).map((call) => call.argument),
    functionName,
  );
}
