import { expect } from '@playwright/test';

import { test } from './fixtures';
import { getVisibleText, pressButton } from '../support/preview';

test('SMS usage', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('officeAdmin');
  await pressButton(page, /短信用量/);
  await getVisibleText(page, '单位：元').hover();
  await captureScreen('sms-usage');
  await page.mouse.wheel(0, 4000);
  await captureScreen('sms-usage-end');
  // The demo agency's messages begin about six months ago.
  for (let index = 0; index < 8; index++) {
    await pressButton(page, '上个月');
  }
  await getVisibleText(page, '这个月没有发送短信').waitFor();
  await captureScreen('sms-usage-empty');
  await captureQueryStates('sms-usage');
});

test('agency settings', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('officeAdmin');
  await pressButton(page, /单位设置/);
  await captureScreen('sms-settings');
  await captureQueryStates('sms-settings');
  await page.getByLabel('短信单价').fill('6分');
  await pressButton(page, '保存');
  await getVisibleText(page, '计入短信用量').scrollIntoViewIfNeeded();
  await captureScreen('sms-settings-error');
});

test('SMS outage', async ({ server, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await server.api.put('/dev/sms/behavior', { isUnreachable: true });
  await server.api.post('/auth/request-code', { phone: '19900000010' });
  await expect.poll(async () => (await server.admin.api.get('/home')).data.sms.isStalled).toBe(true);
  await openDemo('officeAdmin');
  await captureScreen('sms-outage');
  await server.api.put('/dev/sms/behavior', {});
  await expect.poll(async () => (await server.admin.api.get('/home')).data.sms.isStalled).toBe(false);
});
