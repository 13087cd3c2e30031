import { test } from './fixtures';
import { openDraft, openTally, selectTallyAction } from '../support/meetings';
import { getVisibleText, openTab, pressButton } from '../support/preview';

const TITLE = '全县安全生产工作部署会';

test('meetings of an invitee', async ({ page, context, openDemo, captureScreen }) => {
  await openDemo('leader');
  await getVisibleText(page, '下一场会议').waitFor();
  await captureScreen('meetings-home');
  await openTab(page, '会议');
  await captureScreen('meetings-list');
  await pressButton(page, new RegExp(TITLE));
  await captureScreen('meetings-detail');
  await pressButton(page, /^参会人员/);
  await captureScreen('meetings-invitees');
  await pressButton(page, '返回');
  await context.setOffline(true);
  await pressButton(page, '请假');
  await pressButton(page, '请假说明');
  await page.getByLabel('请假事由').fill('赴市政府参加专题会议');
  await page.getByLabel('代会人').fill('办公室主任周卫东');
  await captureScreen('meetings-decline');
  await pressButton(page, '保存');
  await captureScreen('meetings-detail-waiting');
});

test('empty and failed meeting lists', async ({ page, openDemo, captureScreen }) => {
  await page.route(/\/meetings\?.*tab=past/, (route) => route.abort());
  await openDemo('driver');
  await openTab(page, '会议');
  await captureScreen('meetings-empty');
  await page.getByRole('tab', { name: '已结束' }).click();
  await getVisibleText(page, '加载失败').waitFor();
  await captureScreen('meetings-error');
});

test('creating a meeting', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openTab(page, '会议');
  await captureScreen('meetings-list-admin');
  await pressButton(page, '新建会议');
  await pressButton(page, '下一步：预览短信');
  await captureScreen('meetings-form-errors');
  await pressButton(page, '管理');
  await captureScreen('meetings-groups');
  await pressButton(page, /^安委会成员/);
  await captureScreen('meetings-group-form');
});

test('previewing a draft', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openDraft(page, '全县森林防灭火');
  await captureScreen('meetings-preview');
  await pressButton(page, '修改');
  await captureScreen('meetings-sms-body');
  await pressButton(page, '关闭');
  await pressButton(page, /^确认发送/);
  await captureScreen('meetings-send');
  await pressButton(page, '取消');
  await pressButton(page, '编辑会议');
  await captureScreen('meetings-form');
});

test('the tally', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openTally(page, TITLE);
  await captureScreen('meetings-tally');
  await pressButton(page, '重发给未确认人员');
  await captureScreen('meetings-resend');
  await pressButton(page, '取消');
  await pressButton(page, '呼叫陈致远');
  await page.getByRole('tab', { name: '请假' }).click();
  await captureScreen('meetings-call');
  await pressButton(page, '关闭');
  await pressButton(page, '请假 郑薇');
  await captureScreen('meetings-responses');
  await pressButton(page, '返回');
  await pressButton(page, '返回');
  await captureScreen('meetings-tally-list');
});

test('a cancelled meeting', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openTally(page, '年度档案工作培训会');
  await captureScreen('meetings-tally-cancelled');
});

test('actions on a sent meeting', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openTally(page, '重点项目建设推进会');
  await captureScreen('meetings-tally-complete');
  await pressButton(page, '更多操作');
  await captureScreen('meetings-menu');
  await pressButton(page, '参会情况汇总');
  await page.getByRole('button', { name: '复制文字' }).waitFor();
  await captureScreen('meetings-report');
  await pressButton(page, '关闭');
  await selectTallyAction(page, '变更时间或地点');
  await page.getByLabel('会议地点').fill('县应急指挥中心');
  await captureScreen('meetings-amendment');
  await pressButton(page, '预览变更短信');
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('meetings-amendment-cost');
});
