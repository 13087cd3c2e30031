import { expect } from '@playwright/test';

import { test } from './fixtures';
import { getVisibleText, pressButton } from '../support/preview';
import { getSmsSummary } from '../support/sms';
import { matchStart, t } from '../support/translations';

test('SMS usage', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('officeAdmin');
  await pressButton(page, matchStart('sms.usage.title'));
  await getVisibleText(page, t('sms.usage.chartUnit')).hover();
  await captureScreen('sms-usage');
  await page.mouse.wheel(0, 4000);
  await captureScreen('sms-usage-end');
  // The demo agency's messages begin about six months ago.
  for (let index = 0; index < 8; index++) {
    await pressButton(page, t('dates.previous.month'));
  }
  await getVisibleText(page, t('sms.usage.emptyTitle')).waitFor();
  await captureScreen('sms-usage-empty');
  await captureQueryStates('sms-usage');
});

test('agency settings', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('officeAdmin');
  await pressButton(page, matchStart('sms.settings.title'));
  await captureScreen('sms-settings');
  await captureQueryStates('sms-settings');
  await page.getByLabel(t('sms.settings.unitPrice')).fill('6分');
  await pressButton(page, t('common.save'));
  await getVisibleText(page, t('sms.fallback.hint')).scrollIntoViewIfNeeded();
  await captureScreen('sms-settings-error');
});

test('SMS outage', async ({ page, server, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await server.api.put('/dev/sms/behavior', { isUnreachable: true });
  await server.api.post('/auth/request-code', { phone: (await server.createPerson()).phone });
  await expect.poll(() => getSmsSummary(server)).toMatchObject({ isStalled: true });
  await page.reload();
  await getVisibleText(page, t('sms.outage.stalled')).waitFor();
  await captureScreen('sms-outage');
});
