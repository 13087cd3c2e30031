import { getFutureInstant } from './support/clock';
import { expect, test } from './support/fixtures';
import { getInvitations, sendMeeting, sendSmsReply } from './support/meetings';
import { disconnect, reconnect } from './support/offline';
import { getDeviceCalls, getVisibleText, pressButton } from './support/preview';
import type { Account } from './support/testServer';

for (const [label, status] of [
  ['参加', 'confirmed'],
  ['请假', 'declined'],
] as const) {
  test(`the next meeting is ${status} with one tap from Home on a small phone`, async ({ page, server, openApp }) => {
    const invitee = await server.createAccount();
    const meeting = await sendMeeting(server, [invitee]);
    await page.setViewportSize({ width: 320, height: 640 });
    await openApp(invitee);
    await expect(page.getByRole('button', { name: label, exact: true })).toBeInViewport({ ratio: 1 });

    await pressButton(page, label);

    await expect.poll(() => getInvitations(server, meeting.id)).toMatchObject([{ status }]);
  });
}

test('a decline with a reason and a substitute reaches the tally', async ({ page, server, openApp }) => {
  const invitee = await server.createAccount();
  const meeting = await sendMeeting(server, [invitee]);
  await openApp(invitee);

  await pressButton(page, '请假');
  await pressButton(page, '请假说明');
  await page.getByLabel('请假事由').fill('出差');
  await page.getByLabel('代会人').fill('王磊');
  await pressButton(page, '保存');

  await expect
    .poll(() => getInvitations(server, meeting.id))
    .toMatchObject([{ status: 'declined', declineReason: '出差', substitute: '王磊' }]);
});

test('a meeting can be added to the calendar', async ({ page, server, openApp }) => {
  const invitee = await server.createAccount();
  const meeting = await sendMeeting(server, [invitee]);
  await openApp(invitee);

  await pressButton(page, /^下一场会议/);
  await pressButton(page, '添加到手机日历');

  await expect
    .poll(() => getDeviceCalls(page, 'addCalendarEvent'))
    .toMatchObject([{ title: meeting.title, location: meeting.place, startDate: new Date(meeting.startAt) }]);
});

test('confirming again after a new place clears needsReconfirmation', async ({ page, server, openApp }) => {
  const invitee = await server.createAccount();
  const meeting = await sendMeeting(server, [invitee]);
  await sendSmsReply(server, invitee, '1');
  await server.admin.api.post(`/meetings/${meeting.id}/amend`, { place: '大礼堂' });
  await openApp(invitee);
  await expect(getVisibleText(page, '有变更')).toBeVisible();

  await pressButton(page, '参加');

  await expect.poll(() => getInvitations(server, meeting.id)).toMatchObject([{ needsReconfirmation: false }]);
});

test.describe('after confirming offline', () => {
  let invitee: Account;
  let meetingId: string;

  test.beforeEach(async ({ page, server, openApp }) => {
    invitee = await server.createAccount();
    meetingId = (await sendMeeting(server, [invitee])).id;
    await openApp(invitee);
    await getVisibleText(page, '下一场会议').waitFor();
    await disconnect(page);
    await pressButton(page, '参加');
    await expect(page.getByRole('button', { name: /^下一场会议 待同步 参加/ })).toBeVisible();
  });

  test('a further response is applied after the first', async ({ page, server }) => {
    await pressButton(page, '改为请假');

    await reconnect(page);

    await expect.poll(() => getInvitations(server, meetingId)).toMatchObject([{ status: 'declined', channel: 'app' }]);
  });

  test('a new time rejects the response', async ({ page, server }) => {
    await server.admin.api.post(`/meetings/${meetingId}/amend`, { startAt: getFutureInstant(48) });

    await reconnect(page);

    await expect(getVisibleText(page, /会议时间已变更/)).toBeVisible();
    expect(await getInvitations(server, meetingId)).toMatchObject([{ status: 'unconfirmed' }]);
  });

  test('a newer SMS reply rejects the response', async ({ page, server }) => {
    await sendSmsReply(server, invitee, '2');

    await reconnect(page);

    await expect(getVisibleText(page, /已有更新的答复/)).toBeVisible();
    expect(await getInvitations(server, meetingId)).toMatchObject([{ status: 'declined', channel: 'sms' }]);
  });
});
