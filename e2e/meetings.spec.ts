import { expect, test } from './support/fixtures';
import {
  buildSmsBody,
  createDraft,
  fillMeetingForm,
  getInvitations,
  openDraft,
  openTally,
  sendMeeting,
  sendSmsReply,
  waitForConfirmation,
  waitForOutbox,
} from './support/meetings';
import { disconnect, reconnect } from './support/offline';
import { getDownloadName, getVisibleText, pressButton } from './support/preview';

test('acceptance 6: after one leader confirms, the other is at the top of the tally', async ({
  page,
  server,
  openApp,
}) => {
  const staff = [await server.createPerson(), await server.createPerson(), await server.createPerson()];
  const confirmingLeader = await server.createAccount({ isLeader: true });
  const otherLeader = await server.createPerson({ isLeader: true });
  const meeting = await sendMeeting(server, [...staff, confirmingLeader, otherLeader]);
  await openApp(confirmingLeader);

  await pressButton(page, '参加');
  await waitForConfirmation(confirmingLeader, meeting.id);
  await openApp(server.admin);
  await openTally(page, meeting.title);

  await expect(page.getByRole('heading', { name: /未确认/ })).toHaveText(['未确认领导 · 1 人', '其他未确认 · 3 人']);
  await expect(page.getByRole('button', { name: /^呼叫/ }).first()).toHaveAccessibleName(`呼叫${otherLeader.name}`);
});

test('acceptance 7: the reply "2" declines by SMS, and the open tally shows it', async ({ page, server, openApp }) => {
  const invitee = await server.createPerson();
  const meeting = await sendMeeting(server, [invitee]);
  await openApp(server.admin);
  await openTally(page, meeting.title);

  await sendSmsReply(server, invitee, '2');

  await pressButton(page, `请假 ${invitee.name}`);
  await expect(getVisibleText(page, /请假 · 短信回复/)).toBeVisible();
});

test('Retry in the tally sends a failed SMS again', async ({ page, server, openApp }) => {
  const invitee = await server.createPerson();
  await server.api.put('/dev/sms/behavior', { failingPhones: [invitee.phone] });
  const meeting = await sendMeeting(server, [invitee]);
  await server.api.put('/dev/sms/behavior', { failingPhones: [] });
  await openApp(server.admin);
  await openTally(page, meeting.title);
  await expect(getVisibleText(page, '短信发送失败')).toBeVisible();

  await pressButton(page, `重试发给${invitee.name}的短信`);

  await expect.poll(() => server.getSmsTexts(invitee.phone)).toEqual([meeting.smsText]);
});

test('sending offline says that it needs a connection, and is not sent later', async ({ page, server, openApp }) => {
  const meeting = await createDraft(server, [await server.createPerson()]);
  await openApp(server.admin);
  await openDraft(page, meeting.title);
  await pressButton(page, /^确认发送/);
  await disconnect(page);

  await pressButton(page, '发送');
  await expect(getVisibleText(page, /需要联网/)).toBeVisible();
  const refetch = page.waitForResponse(/\/preview$/);
  await reconnect(page);
  await refetch;

  expect(await getInvitations(server, meeting.id)).toMatchObject([{ sendCount: 0 }]);
});

test('the tally exports as a workbook', async ({ page, server, openApp }) => {
  const meeting = await sendMeeting(server, [await server.createPerson()]);
  await openApp(server.admin);
  await openTally(page, meeting.title);

  const fileName = await getDownloadName(page, () => pressButton(page, '导出'));

  expect(fileName).toBe(`参会统计-${meeting.title}.xlsx`);
});

test('a full stop separates an edited body from the reply hint', async ({ page, server, openApp }) => {
  const { title } = await createDraft(server, []);
  await openApp(server.admin);
  await openDraft(page, title);
  await pressButton(page, '修改');

  await page.getByRole('textbox', { name: '短信正文' }).fill('请准时到会');
  await pressButton(page, '保存');

  await expect(getVisibleText(page, '【合署】请准时到会。参加请回复1，请假回复2。')).toBeVisible();
});

test('acceptance 5: 80 characters to 10 invitees are 2 segments and cost 1.20', async ({ page, server, openApp }) => {
  const department = await server.createDepartment();
  for (let index = 0; index < 10; index++) {
    await server.createPerson({ departmentId: department.id });
  }
  await openApp(server.admin);
  await fillMeetingForm(page, { title: '安全生产部署会', place: '第一会议室' });
  await pressButton(page, '选择人员或部门');
  await page.getByRole('checkbox', { name: `选择${department.name}` }).click();
  await pressButton(page, '确定（10 人）');
  await pressButton(page, '下一步：预览短信');

  await pressButton(page, '修改');
  await page.getByRole('textbox', { name: '短信正文' }).fill(buildSmsBody(80));
  await pressButton(page, '保存');

  await expect(page.getByRole('group', { name: '短信字数 80' })).toBeVisible();
  await expect(page.getByRole('group', { name: '每人计费 2' })).toBeVisible();
  await expect(page.getByRole('button', { name: '确认发送 · ¥1.20' })).toBeVisible();
});

test('acceptance 8: Resend excludes and names an invitee with 3 sends', async ({ page, server, openApp }) => {
  const limitedInvitee = await server.createPerson();
  const addedInvitee = await server.createPerson();
  const meeting = await sendMeeting(server, [limitedInvitee]);
  for (let resendCount = 0; resendCount < 2; resendCount++) {
    await server.advanceClock(61);
    await server.admin.api.post(`/meetings/${meeting.id}/resend`);
    await waitForOutbox(server, meeting.id);
  }
  await server.admin.api.post(`/meetings/${meeting.id}/invitees`, { personIds: [addedInvitee.id] });
  await waitForOutbox(server, meeting.id);
  await server.advanceClock(61);
  await openApp(server.admin);
  await openTally(page, meeting.title);

  await pressButton(page, '重发给未确认人员');
  await pressButton(page, '重发');

  await expect(getVisibleText(page, `已重发 1 人；${limitedInvitee.name}已达 3 次上限`)).toBeVisible();
  await expect.poll(() => server.getSmsTexts(addedInvitee.phone)).toHaveLength(2);
  expect(await server.getSmsTexts(limitedInvitee.phone)).toHaveLength(3);
});

test('the tally says that notices wait for an unreachable gateway', async ({ page, server, openApp }) => {
  const meeting = await createDraft(server, [await server.createPerson()]);
  await server.api.put('/dev/sms/behavior', { isUnreachable: true });
  await server.admin.api.post(`/meetings/${meeting.id}/send`);
  await openApp(server.admin);

  await openTally(page, meeting.title);

  await expect(getVisibleText(page, /短信通道暂时不通/)).toBeVisible();
});

test('a 1,000-person tally mounts no more rows than a 100-person one', async ({ page, server, openApp }) => {
  const rows = Array.from({ length: 1000 }, (_, index) => ({
    rowNumber: index + 1,
    action: 'add',
    name: `职员${index}`,
    phone: server.generatePhone(),
    departmentPath: ['县直单位'],
  }));
  await server.admin.api.post('/people/import', { rows });
  const { people } = (await server.admin.api.get('/directory')).data;
  const callButtons = page.getByRole('button', { name: /^呼叫/ });

  async function openNewTally(inviteeCount: number) {
    const meeting = await createDraft(server, people.slice(0, inviteeCount));
    await server.admin.api.post(`/meetings/${meeting.id}/send`);
    await openApp(server.admin);
    await openTally(page, meeting.title);
    await callButtons.first().waitFor();
  }

  await openNewTally(1000);
  // The list mounts further rows while it waits for the next refresh.
  await page.waitForResponse(/\/tally$/);
  const largeRowCount = await callButtons.count();
  await openNewTally(100);

  await expect.poll(() => callButtons.count()).toBeGreaterThanOrEqual(largeRowCount);
});
