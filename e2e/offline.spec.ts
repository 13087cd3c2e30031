import type { Page } from '@playwright/test';

import { createDoor, decodePassCode, getReaderUrl, scanAtReader } from './support/access';
import { getFutureInstant } from './support/clock';
import { getLunchCount, publishLunch } from './support/dining';
import {
  addRecipients,
  attachFile,
  createRouting,
  getTrailRow,
  openDocument,
  openRoutingForm,
  PDF_FILE,
} from './support/documents';
import { expect, test } from './support/fixtures';
import { getInvitations, sendMeeting } from './support/meetings';
import { disconnect, openActionQueue, reconnect, restartOffline, waitForStoredQuery } from './support/offline';
import { getVisibleText, openTab, pressButton, selectTab } from './support/preview';
import type { Account } from './support/testServer';
import { createVehicleScenario, openRequest } from './support/vehicles';

const FIRST_PAGE_LABEL = '第 1/2 页';

let account: Account;

test.beforeEach(async ({ server }) => {
  account = await server.createAccount();
});

/** Confirm the next meeting on Home without a connection. */
async function confirmMeetingOffline(page: Page) {
  await waitForStoredQuery(page, 'listMeetings', 'unconfirmed');
  await disconnect(page);
  await pressButton(page, '参加');
  await getVisibleText(page, '待同步').waitFor();
}

async function requestSignOut(page: Page) {
  await openTab(page, '我的');
  await pressButton(page, '退出登录');
}

test.describe('after a restart without a connection', () => {
  test('Home shows the last counts', async ({ page, server, openApp }) => {
    await createRouting(server.admin, [account]);
    await openApp(account);
    await waitForStoredQuery(page, 'getHome');

    await restartOffline(page);

    await expect(page.getByRole('button', { name: '1 待我签批' })).toBeVisible();
    await expect(getVisibleText(page, '离线')).toBeVisible();
  });

  test('a document that was opened shows its file and its trail', async ({ page, server, openApp }) => {
    const { title } = await createRouting(server.admin, [account]);
    await openApp(account);
    await openDocument(page, title);
    await getVisibleText(page, FIRST_PAGE_LABEL).waitFor();

    await restartOffline(page);
    await openDocument(page, title);

    await expect(getVisibleText(page, FIRST_PAGE_LABEL)).toBeVisible();
    await selectTab(page, '流转记录');
    await expect(getTrailRow(page, account.name)).toBeVisible();
  });

  test('"Download all pending" has stored a document that was never opened', async ({ page, server, openApp }) => {
    const { title } = await createRouting(server.admin, [account], { mode: 'read' });
    await openApp(account);
    await waitForStoredQuery(page, 'listDocuments', 'toRead');
    await openTab(page, '公文');
    await pressButton(page, '下载全部待办公文');
    await getVisibleText(page, '已下载 1 件待办公文').waitFor();

    await restartOffline(page);
    await openDocument(page, title, '待阅');

    await expect(getVisibleText(page, FIRST_PAGE_LABEL)).toBeVisible();
  });

  test('a meeting that was never opened shows its content', async ({ page, server, openApp }) => {
    const { title, content } = await sendMeeting(server, [account]);
    await openApp(account);
    await waitForStoredQuery(page, 'getMeeting');

    await restartOffline(page);
    await openTab(page, '会议');
    await pressButton(page, new RegExp(title));

    await expect(getVisibleText(page, content)).toBeVisible();
  });

  test("a driver's trip shows its vehicle", async ({ page, server, openApp }) => {
    const trip = await (await createVehicleScenario(server)).createApprovedRequest();
    await openApp(trip.driver);
    await waitForStoredQuery(page, 'listVehicleRequests', 'driver');

    await restartOffline(page);
    await openRequest(page, '我的出车', trip);

    await expect(getVisibleText(page, trip.plate)).toBeVisible();
  });

  test('the notification list, which was never opened, is shown', async ({ page, server, openApp }) => {
    await createRouting(server.admin, [account]);
    await openApp(account);
    await waitForStoredQuery(page, 'listNotifications');

    await restartOffline(page);
    await pressButton(page, '消息，1 条未读');

    await expect(getVisibleText(page, '您有一件公文待签批')).toBeVisible();
  });

  test('the pass opens the door', async ({ page, server, openApp }) => {
    const door = await createDoor(await server.createAccount({ roles: ['affairsManager'] }), '地下车库', [account]);
    await openApp(account);
    await waitForStoredQuery(page, 'getAccessPass');

    await restartOffline(page);
    await pressButton(page, /^门禁通行/);

    expect(await scanAtReader(getReaderUrl(server, door), await decodePassCode(page))).toBe('allowed');
  });

  test('the menus are shown', async ({ page, server, openApp }) => {
    await publishLunch(await server.createAccount({ roles: ['affairsManager'] }));
    await openApp(account);
    await waitForStoredQuery(page, 'listMenus');

    await restartOffline(page);
    await pressButton(page, /^食堂订餐/);

    await expect(getVisibleText(page, '红烧排骨、清炒菜心')).toBeVisible();
  });

  test('a queued response is listed under Me and sent on reconnect', async ({ page, server, openApp }) => {
    const meeting = await sendMeeting(server, [account]);
    await openApp(account);
    await confirmMeetingOffline(page);

    await restartOffline(page);
    await openActionQueue(page);
    await expect(getVisibleText(page, meeting.title)).toBeVisible();
    await reconnect(page);

    await expect(getVisibleText(page, '没有待同步的操作')).toBeVisible();
    expect(await getInvitations(server, meeting.id)).toMatchObject([{ status: 'confirmed' }]);
  });

  test('a queued routing is uploaded with its file on reconnect', async ({ page, server, openApp }) => {
    const signer = await server.createAccount();
    await openApp(account);
    await waitForStoredQuery(page, 'getDirectory');
    await disconnect(page);
    await openRoutingForm(page);
    await attachFile(page);
    await addRecipients(page, [signer.name]);
    await pressButton(page, `发送给${signer.name}`);
    await getVisibleText(page, '待同步').waitFor();

    await restartOffline(page);
    await openActionQueue(page);
    await reconnect(page);

    await expect(getVisibleText(page, '没有待同步的操作')).toBeVisible();
    const { data } = await signer.api.get('/documents?tab=toSign');
    expect(data.items).toMatchObject([{ sizeBytes: PDF_FILE.buffer.length }]);
  });
});

test('a queued response clears the counts of Home, the Meetings tab and the notifications', async ({
  page,
  server,
  openApp,
}) => {
  await sendMeeting(server, [account]);
  await openApp(account);

  await confirmMeetingOffline(page);

  await expect(page.getByRole('button', { name: '0 待确认会议' })).toBeVisible();
  await expect(page.getByRole('tab', { name: '会议', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: '消息，0 条未读' })).toBeVisible();
});

test.describe('a response that is rejected because the meeting has a new time', () => {
  let meetingId: string;

  test.beforeEach(async ({ page, server, openApp }) => {
    meetingId = (await sendMeeting(server, [account])).id;
    await openApp(account);
    await confirmMeetingOffline(page);
    await server.admin.api.post(`/meetings/${meetingId}/amend`, { startAt: getFutureInstant(2) });
    await reconnect(page);
  });

  test('is announced on Home and counted on the Me tab', async ({ page }) => {
    await expect(getVisibleText(page, '答复会议未成功：会议时间已变更')).toBeVisible();
    await expect(page.getByRole('tab', { name: '1 我的' })).toBeVisible();
  });

  test('leaves the queue when it is deleted', async ({ page }) => {
    await openActionQueue(page);
    await page.getByRole('alert').waitFor();

    await pressButton(page, '删除');
    await page.getByRole('alertdialog').getByRole('button', { name: '删除' }).click();

    await expect(getVisibleText(page, '没有待同步的操作')).toBeVisible();
  });

  test('is replaced by a new response', async ({ page, server }) => {
    await openActionQueue(page);

    await pressButton(page, '重新答复');
    await getVisibleText(page, /\d 变更$/).waitFor();
    await pressButton(page, '参加');
    await pressButton(page, '返回');

    await expect(getVisibleText(page, '没有待同步的操作')).toBeVisible();
    expect(await getInvitations(server, meetingId)).toMatchObject([{ status: 'confirmed' }]);
  });
});

test('a rejected response to a cancelled meeting can only be deleted', async ({ page, server, openApp }) => {
  const meeting = await sendMeeting(server, [account]);
  await openApp(account);
  await confirmMeetingOffline(page);
  await server.admin.api.post(`/meetings/${meeting.id}/cancel`);
  await openActionQueue(page);

  await reconnect(page);

  await expect(page.getByRole('alert')).toContainText('会议已取消');
  await expect(page.getByRole('button', { name: /重试|重新答复|删除/ })).toHaveText(['删除']);
});

test('Retry books a rejected meal after its cutoff is postponed', async ({ page, server, openApp }) => {
  const manager = await server.createAccount({ roles: ['affairsManager'] });
  const menu = await publishLunch(manager);
  await openApp(account);
  await pressButton(page, /^食堂订餐/);
  await getVisibleText(page, '红烧排骨、清炒菜心').waitFor();
  await disconnect(page);
  await pressButton(page, /^订餐：/);
  await pressButton(page, '返回');
  await openActionQueue(page);
  await manager.api.patch(`/menus/${menu.id}`, { cutoffAt: getFutureInstant(-1) });
  await reconnect(page);
  await getVisibleText(page, '未能提交').waitFor();
  await manager.api.patch(`/menus/${menu.id}`, { cutoffAt: menu.cutoffAt });

  await pressButton(page, '重试');

  await expect(getVisibleText(page, '没有待同步的操作')).toBeVisible();
  expect(await getLunchCount(manager, menu.date)).toBe(1);
});

test('a forced sign-out replaces an open dialog with its reason', async ({ page, openApp }) => {
  await openApp(account);
  await waitForStoredQuery(page, 'getDirectory');
  await disconnect(page);
  await requestSignOut(page);
  await account.api.post('/auth/sign-out');

  await reconnect(page);

  await expect(getVisibleText(page, /请重新登录/)).toBeVisible();
  await expect(page.getByRole('alertdialog')).toBeHidden();
});

test('signing out with a waiting action asks first', async ({ page, server, openApp }) => {
  await sendMeeting(server, [account]);
  await openApp(account);
  await confirmMeetingOffline(page);

  await requestSignOut(page);
  await expect(getVisibleText(page, '还有 1 项操作未同步')).toBeVisible();
  await pressButton(page, '取消');

  await expect(page.getByRole('button', { name: /^待同步操作/ })).toContainText('1 项');
});

test("signing out leaves none of the person's records or actions on the phone", async ({ page, server, openApp }) => {
  const meeting = await sendMeeting(server, [account]);
  await openApp(account);
  await confirmMeetingOffline(page);

  await requestSignOut(page);
  await pressButton(page, '仍要退出');

  await expect(page.getByLabel('手机号码')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${account.name}|${meeting.title}`));
});
