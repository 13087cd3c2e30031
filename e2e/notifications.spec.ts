import type { Page } from '@playwright/test';

import type { LocalNotification } from '@/services/device/types';

import { getFutureInstant } from './support/clock';
import { approveDocument, createRouting, openDocument } from './support/documents';
import { expect, test } from './support/fixtures';
import { sendMeeting } from './support/meetings';
import { disconnect, reconnect, waitForStoredQuery } from './support/offline';
import { getDeviceCalls, getVisibleText, pressButton } from './support/preview';
import type { Account } from './support/testServer';
import { createVehicleScenario } from './support/vehicles';

let account: Account;

test.beforeEach(async ({ server }) => {
  account = await server.createAccount();
});

async function waitForNotification(page: Page): Promise<LocalNotification> {
  await expect.poll(() => getDeviceCalls(page, 'scheduleNotification')).toHaveLength(1);
  return (await getDeviceCalls(page, 'scheduleNotification'))[0] as LocalNotification;
}

test('a row of the list opens its trip and is no longer unread', async ({ page, server, openApp }) => {
  const scenario = await createVehicleScenario(server);
  const trip = await scenario.createApprovedRequest();
  await openApp(scenario.requester);
  await pressButton(page, '消息，1 条未读');

  await pressButton(page, /^您的用车申请已派车/);

  await expect(getVisibleText(page, trip.plate)).toBeVisible();
  await pressButton(page, '返回');
  await expect(getVisibleText(page, '没有未读消息')).toBeVisible();
});

test('a notification opened offline is read at once, and on the server after a reconnect', async ({
  page,
  server,
  openApp,
}) => {
  await sendMeeting(server, [account]);
  await openApp(account);
  await waitForStoredQuery(page, 'listNotifications');
  await disconnect(page);
  await pressButton(page, '消息，1 条未读');

  await pressButton(page, /^您有新的会议通知/);
  await pressButton(page, '返回');

  await expect(getVisibleText(page, '没有未读消息')).toBeVisible();
  await reconnect(page);
  await expect.poll(async () => (await account.api.get('/notifications/unread')).data).toEqual([]);
});

test('"Mark all read" clears the count on Home', async ({ page, server, openApp }) => {
  await createRouting(server.admin, [account]);
  await sendMeeting(server, [account]);
  await openApp(account);
  await pressButton(page, '消息，2 条未读');

  await pressButton(page, '全部已读');
  await pressButton(page, '返回');

  await expect(page.getByRole('button', { name: '消息，0 条未读' })).toBeVisible();
});

test('the timer brings a new task to an open app', async ({ page, server, openApp }) => {
  await page.clock.install();
  await openApp(account);
  await waitForStoredQuery(page, 'getDirectory');
  await createRouting(server.admin, [account]);

  await page.clock.fastForward('01:00');

  expect((await waitForNotification(page)).body).toBe('您有一件公文待签批');
});

test('a reconnect presents a notification, and a tap opens its document', async ({ page, server, openApp }) => {
  await openApp(account);
  await waitForStoredQuery(page, 'getDirectory');
  await disconnect(page);
  const { title } = await createRouting(server.admin, [account]);

  await reconnect(page);
  const { target } = await waitForNotification(page);
  await page.evaluate((tappedTarget) => window.tapNotification!(tappedTarget), target);

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});

test('a tap that launches the app opens its meeting', async ({ page, server, openApp }) => {
  const { content } = await sendMeeting(server, [account]);
  await openApp(account);
  const { target } = await waitForNotification(page);

  await page.addInitScript((launchNotification) => Object.assign(window, { launchNotification }), target);
  await page.reload();

  await expect(getVisibleText(page, content)).toBeVisible();
});

test('a tap whose subject no longer exists says so and offers no retry', async ({ page, openApp }) => {
  await openApp(account);
  await getVisibleText(page, '常用功能').waitFor();

  await page.evaluate(() => window.tapNotification!({ kind: 'meeting_sent', subjectId: crypto.randomUUID() }));

  await expect(getVisibleText(page, '内容不存在，或您已无权查看')).toBeVisible();
  await expect(page.getByRole('button', { name: '重试' })).toBeHidden();
});

test('approving a document cancels its reminder', async ({ page, server, openApp }) => {
  const { title, steps } = await createRouting(server.admin, [account], { dueAt: getFutureInstant(1) });
  await openApp(account);
  await waitForStoredQuery(page, 'listPendingSteps');
  await openDocument(page, title);

  await approveDocument(page);

  await expect.poll(() => getDeviceCalls(page, 'removeNotification')).toContain(steps[0].id);
});
