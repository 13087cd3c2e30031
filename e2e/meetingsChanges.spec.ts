import { expect, test } from './support/fixtures';
import { openTally, sendMeeting } from './support/meetings';
import { getVisibleText, pressButton, selectMenuAction } from './support/preview';

test('cancelling texts the invitee', async ({ page, server, openApp }) => {
  const invitee = await server.createPerson();
  const meeting = await sendMeeting(server, [invitee]);
  await openApp(server.admin);
  await openTally(page, meeting.title);

  await selectMenuAction(page, '取消会议');
  await page.getByRole('alertdialog').getByRole('button', { name: '取消会议' }).click();

  await expect.poll(() => server.getSmsTexts(invitee.phone)).toContainEqual(expect.stringContaining('已取消'));
});

test('a copy of a meeting has its title, place and invitees', async ({ page, server, openApp }) => {
  const meeting = await sendMeeting(server, [await server.createPerson(), await server.createPerson()]);
  await openApp(server.admin);
  await openTally(page, meeting.title);

  await selectMenuAction(page, '复制为新会议');
  await pressButton(page, /^开始时间/);
  await pressButton(page, '确定');
  await pressButton(page, '下一步：预览短信');

  await expect(getVisibleText(page, `在${meeting.place}召开${meeting.title}`)).toBeVisible();
  await expect(page.getByRole('group', { name: '接收人数 2' })).toBeVisible();
});

test('a copy has the current place of a meeting that was cached before it changed', async ({
  page,
  server,
  openApp,
}) => {
  const meeting = await sendMeeting(server, [await server.createPerson()]);
  await openApp(server.admin);
  await openTally(page, meeting.title);
  await selectMenuAction(page, '复制为新会议');
  await expect(page.getByLabel('会议地点')).toHaveValue(meeting.place);
  await pressButton(page, '关闭');
  await server.admin.api.post(`/meetings/${meeting.id}/amend`, { place: '大礼堂' });

  await selectMenuAction(page, '复制为新会议');

  await expect(page.getByLabel('会议地点')).toHaveValue('大礼堂');
});

test.describe('changing the place of a meeting with an edited SMS body', () => {
  let meetingUrl: string;

  test.beforeEach(async ({ page, server, openApp }) => {
    const meeting = await sendMeeting(server, [await server.createPerson()], { smsBody: '请带材料到第一会议室开会。' });
    meetingUrl = `/meetings/${meeting.id}`;
    await openApp(server.admin);
    await openTally(page, meeting.title);
    await selectMenuAction(page, '变更时间或地点');
    await page.getByLabel('会议地点').fill('大礼堂');
    await pressButton(page, '预览变更短信');
  });

  test('says that the body is not the change notice', async ({ page }) => {
    await expect(page.getByRole('dialog', { name: '核对短信正文' })).toContainText('变更短信会另行生成');
  });

  test('can switch to the generated body', async ({ page, server }) => {
    await pressButton(page, '改用自动生成的正文');
    await pressButton(page, '发送');

    await expect.poll(async () => (await server.admin.api.get(meetingUrl)).data.smsBody).toContain('在大礼堂召开');
  });

  test('stores the corrected body', async ({ page, server }) => {
    await page.getByRole('textbox', { name: '短信正文' }).fill('请带材料到大礼堂开会。');

    await pressButton(page, '使用这段正文');
    await pressButton(page, '发送');

    await expect.poll(async () => (await server.admin.api.get(meetingUrl)).data.smsBody).toBe('请带材料到大礼堂开会。');
  });
});
