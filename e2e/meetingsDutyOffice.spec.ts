import { pickPeople } from './support/directory';
import { expect, test } from './support/fixtures';
import { fillMeetingForm, openTally, sendSmsReply, waitForConfirmation, waitForOutbox } from './support/meetings';
import { getVisibleText, pressButton, selectMenuAction, selectTab } from './support/preview';
import type { TestServer } from './support/testServer';

const TITLE = '防汛紧急调度会';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

/** Create 60 unit heads, named by how they respond, and one clerk. */
async function createUnitHeads(server: TestServer) {
  const departmentId = (await server.createDepartment('县直单位')).id;
  const fields = { departmentId, title: '局长', isLeader: true };
  const people = {
    appUser: await server.createAccount({ ...fields, name: '孙立新' }),
    smsDecliner: await server.createPerson({ ...fields, name: '单国强' }),
    phoneDecliner: await server.createPerson({ ...fields, name: '吴海峰' }),
    unreachable: await server.createPerson({ ...fields, name: '何建华' }),
    clerk: await server.createPerson({ departmentId, name: '赵文静', title: '科员' }),
  };
  const smsConfirmers = await Promise.all(Array.from({ length: 56 }, () => server.createPerson(fields)));
  return { ...people, smsConfirmers };
}

test.describe.configure({ timeout: 300_000 });

test('the duty office convenes 60 unit heads, and then the room changes', async ({ page, server, openApp }) => {
  const { appUser, smsDecliner, phoneDecliner, unreachable, clerk, smsConfirmers } = await createUnitHeads(server);

  const meetingId = await test.step('select the leaders, save them as a group and send', async () => {
    await openApp(server.admin);
    await fillMeetingForm(page, { title: TITLE, place: '第一会议室' });
    await pressButton(page, '新建分组');
    await page.getByLabel('分组名称').fill('单位负责人');
    await pressButton(page, '选择人员或部门');
    await selectTab(page, '仅领导');
    await page.getByRole('checkbox', { name: '选择县直单位' }).click();
    await pressButton(page, '确定（60 人）');
    await pressButton(page, '保存');
    await pressButton(page, '单位负责人 60');
    await pressButton(page, '下一步：预览短信');
    await pressButton(page, '确认发送 · ¥3.60');
    await pressButton(page, '发送');
    await expect(page.getByRole('heading', { name: '未确认领导 · 60 人' })).toBeVisible();
    return (await server.admin.api.get('/meetings')).data.items[0].id;
  });

  await test.step('responses arrive by SMS and in the app', async () => {
    await waitForOutbox(server, meetingId);
    await Promise.all(smsConfirmers.map((person) => sendSmsReply(server, person, '１')));
    await sendSmsReply(server, smsDecliner, '2。');
    await sendSmsReply(server, phoneDecliner, '在外地，请回电');
    await openApp(appUser);
    await pressButton(page, '参加');
    await waitForConfirmation(appUser, meetingId);
    await openApp(server.admin);
    await openTally(page, TITLE);
    await expect(page.getByRole('heading', { name: '未确认领导 · 2 人' })).toBeVisible();
    await expect(getVisibleText(page, '回复：在外地，请回电')).toBeVisible();
  });

  await test.step('call the remaining two', async () => {
    await pressButton(page, `呼叫${phoneDecliner.name}`);
    await selectTab(page, '请假');
    await page.getByLabel('请假事由').fill('在市里开会');
    await page.getByLabel('代会人').fill('副局长张伟');
    await pressButton(page, '登记');
    await pressButton(page, `呼叫${unreachable.name}`);
    await selectTab(page, '未接通');
    await pressButton(page, '登记');
    await expect(page.getByRole('heading', { name: '未确认领导 · 1 人' })).toBeVisible();
    await expect(getVisibleText(page, /电话未接通/)).toBeVisible();
  });

  await test.step('change the room, and all but three reply again', async () => {
    await selectMenuAction(page, '变更时间或地点');
    await page.getByLabel('会议地点').fill('应急指挥中心');
    await pressButton(page, '预览变更短信');
    await expect(page.getByRole('alertdialog')).toContainText('1 条 × 60 人，预计费用 ¥3.60');
    await pressButton(page, '发送');
    await expect(page.getByRole('button', { name: /^变更后未回复 .*等 59 人/ })).toBeVisible();
    await waitForOutbox(server, meetingId);
    await Promise.all(smsConfirmers.map((person) => sendSmsReply(server, person, '1')));
    await expect(page.getByRole('button', { name: /^变更后未回复 .*等 3 人/ })).toBeVisible();
  });

  await test.step('add the clerk, who alone is texted', async () => {
    await selectMenuAction(page, '增加参会人员');
    await pickPeople(page, [clerk.name]);
    await pressButton(page, '发送');
    await expect.poll(() => server.getSmsTexts(clerk.phone)).toEqual([expect.stringContaining('应急指挥中心')]);
    expect(await server.getSmsTexts(unreachable.phone)).toHaveLength(2);
  });

  await test.step('copy the summary', async () => {
    await selectMenuAction(page, '参会情况汇总');
    await pressButton(page, '复制文字');
    await getVisibleText(page, /已复制/).waitFor();
    const summary = await page.evaluate(() => navigator.clipboard.readText());
    expect(summary).toContain('参加（57人）：孙立新');
    expect(summary).toContain('吴海峰（县直单位局长，在市里开会，由副局长张伟代会');
    expect(summary).toContain('未确认（2人）：何建华（县直单位局长，电话未接通）、赵文静');
  });
});
