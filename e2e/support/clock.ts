import type { Page } from '@playwright/test';

import type { DateInput } from '@/utils/dates';

import type { TestServer } from './testServer';

/** Move the clock of a test's own server forward to `instant`. */
export async function setServerTime(server: TestServer, instant: DateInput) {
  const { data } = await server.api.post('/dev/clock/advance', { seconds: 0 });
  await server.api.post('/dev/clock/advance', { seconds: (new Date(instant).getTime() - Date.parse(data.now)) / 1000 });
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
