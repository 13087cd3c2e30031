import { expect, test } from './support/fixtures';
import { createDraft } from './support/meetings';
import { getVisibleText, pressButton } from './support/preview';
import { getSmsSummary } from './support/sms';
import type { TestServer } from './support/testServer';

/** Send a two-segment notice to one new person, and return their number. */
async function sendNotice(server: TestServer) {
  const invitee = await server.createPerson();
  const meeting = await createDraft(server, [invitee], { title: '防汛调度会', smsBody: '请准时参加。'.repeat(14) });
  await server.admin.api.post(`/meetings/${meeting.id}/send`);
  return invitee.phone;
}

test('usage divides the month between meetings and sign-in codes', async ({ page, server, openApp }) => {
  await sendNotice(server);
  // The administrator's sign-in code is the third segment.
  await expect.poll(() => getSmsSummary(server)).toMatchObject({ monthCost: '0.18' });
  await openApp(server.admin);

  await pressButton(page, /短信用量/);

  await expect(page.getByRole('group', { name: '计费条数 3' })).toBeVisible();
  await expect(page.getByRole('button', { name: /防汛调度会.*1 人次 · 2 条.*¥0\.12/ })).toBeVisible();
  await expect(getVisibleText(page, '登录验证码')).toBeVisible();
});

test('a month without messages says so', async ({ page, server, openApp }) => {
  await openApp(server.admin);
  await pressButton(page, /短信用量/);

  await pressButton(page, '上个月');

  await expect(getVisibleText(page, '这个月没有发送短信')).toBeVisible();
});

test('the next notice uses the saved signature and price', async ({ page, server, openApp }) => {
  await openApp(server.admin);
  await pressButton(page, /单位设置/);
  await page.getByLabel('短信签名').fill('【云溪县政府办】');
  await page.getByLabel('短信单价').fill('0.05');
  await pressButton(page, '保存');
  await expect(getVisibleText(page, '已保存')).toBeVisible();

  const phone = await sendNotice(server);

  // The administrator's sign-in code keeps the previous price of 0.06.
  await expect.poll(() => getSmsSummary(server)).toMatchObject({ monthCost: '0.16' });
  expect(await server.getSmsTexts(phone)).toEqual([expect.stringMatching(/^【云溪县政府办】请/)]);
});

test('an invalid price is explained beside its field', async ({ page, server, openApp }) => {
  await openApp(server.admin);
  await pressButton(page, /单位设置/);
  await page.getByLabel('短信单价').fill('6分');

  await pressButton(page, '保存');

  await expect(getVisibleText(page, '请输入小于 10 的金额')).toBeVisible();
});

test('leaving edited settings asks first', async ({ page, server, openApp }) => {
  await openApp(server.admin);
  await pressButton(page, /单位设置/);
  await page.getByRole('radio', { name: '全部待办' }).click();

  await pressButton(page, '关闭');

  await expect(getVisibleText(page, '放弃已填写的内容？')).toBeVisible();
});

test('Home tells an administrator that SMS has stopped', async ({ page, server, openApp }) => {
  await server.api.put('/dev/sms/behavior', { isUnreachable: true });
  await sendNotice(server);
  await expect.poll(() => getSmsSummary(server)).toMatchObject({ isStalled: true });

  await openApp(server.admin);

  await expect(getVisibleText(page, '短信暂时发不出去')).toBeVisible();
});
