import type { Page, TestInfo } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';

import { getInstantAtHour, shiftIsoDate, type DateInput } from '@/utils/dates';

import type { TestServer } from './testServer';

export const HOUR_MS = 3_600_000;

export function getFutureInstant(hourCount: number): string {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

/** Tests take "today" from the real clock, so a test that could span midnight in Beijing starts after it. */
export async function postponePastMidnight(testInfo: TestInfo) {
  const remainingMs = getInstantAtHour(shiftIsoDate(Date.now(), 1), 0).getTime() - Date.now();
  if (remainingMs < testInfo.timeout) {
    testInfo.setTimeout(testInfo.timeout + remainingMs);
    await setTimeout(remainingMs);
  }
}

/** Move the server's clock forward to `instant`. */
export async function setServerTime(server: TestServer, instant: DateInput) {
  const { data } = await server.advanceClock(0);
  await server.advanceClock((new Date(instant).getTime() - Date.parse(data.now)) / 1000);
}

/**
 * Set the phone's running clock, from the app's next start. `page.clock` does not fit: its `Date` cannot be
 * subclassed, so `UTCDateMini` would use the phone's time zone.
 */
export async function setPhoneTime(page: Page, instant: DateInput) {
  await page.addInitScript(
    (offsetMs) => {
      Date.now = () => new Date().getTime() + offsetMs;
    },
    new Date(instant).getTime() - Date.now(),
  );
}
