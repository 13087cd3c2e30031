import { test } from './fixtures';
import { openDraft, openTally } from '../support/meetings';
import { disconnect } from '../support/offline';
import { getVisibleText, openTab, pressButton, selectMenuAction, selectTab } from '../support/preview';
import { matchStart, t } from '../support/translations';

const TITLE = '全县安全生产工作部署会';
const DRAFT_TITLE = '全县森林防灭火暨道路交通安全工作电视电话会议';

test('meetings of an invitee', async ({ page, openDemo, captureScreen }) => {
  await openDemo('leader');
  await getVisibleText(page, t('meetings.home.nextMeeting')).waitFor();
  await captureScreen('meetings-home');
  await openTab(page, t('tabs.meetings'));
  await captureScreen('meetings-list');
  await pressButton(page, new RegExp(TITLE));
  await captureScreen('meetings-detail');
  await pressButton(page, matchStart('meetings.invitees.title'));
  await captureScreen('meetings-invitees');
  await pressButton(page, '返回');
  await disconnect(page);
  await pressButton(page, '请假');
  await pressButton(page, '请假说明');
  await page.getByLabel(t('meetings.response.reason')).fill('赴市政府参加专题会议');
  await page.getByLabel(t('meetings.response.substitute')).fill('办公室主任周卫东');
  await captureScreen('meetings-decline');
  await pressButton(page, t('common.save'));
  await captureScreen('meetings-detail-waiting');
  await pressButton(page, t('meetings.response.attendButton.declined'));
  await captureScreen('meetings-detail-confirmed');
  await pressButton(page, '返回');
  await openTab(page, t('tabs.home'));
  await captureScreen('meetings-home-confirmed');
});

test('query states of an invitee', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('leader');
  await openTab(page, t('tabs.meetings'));
  await captureQueryStates('meetings-list');
  await pressButton(page, new RegExp(TITLE));
  await captureQueryStates('meetings-detail');
  await pressButton(page, matchStart('meetings.invitees.title'));
  await captureQueryStates('meetings-invitees');
});

test('query states of a draft', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('officeAdmin');
  await openDraft(page, DRAFT_TITLE);
  await captureQueryStates('meetings-preview');
  await pressButton(page, t('meetings.form.editTitle'));
  await captureQueryStates('meetings-form');
  await pressButton(page, t('meetings.groups.manage'));
  await captureQueryStates('meetings-groups');
});

test('query states of a tally', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('officeAdmin');
  await openTally(page, TITLE);
  await captureQueryStates('meetings-tally');
  await selectMenuAction(page, t('meetings.amendment.action'));
  await page.getByLabel(t('meetings.form.place')).waitFor();
  await captureQueryStates('meetings-amendment');
});

test('query states of the responses', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('officeAdmin');
  await openTally(page, TITLE);
  await pressButton(page, '请假 郑薇');
  await captureQueryStates('meetings-responses');
});

test('creating a meeting', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openTab(page, t('tabs.meetings'));
  await captureScreen('meetings-list-admin');
  await pressButton(page, t('meetings.form.createTitle'));
  await pressButton(page, t('meetings.form.submit'));
  await captureScreen('meetings-form-errors');
  await pressButton(page, t('meetings.groups.manage'));
  await captureScreen('meetings-groups');
  await pressButton(page, /^安委会成员/);
  await captureScreen('meetings-group-form');
});

test('previewing a draft', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openDraft(page, DRAFT_TITLE);
  await captureScreen('meetings-preview');
  await pressButton(page, t('meetings.preview.editBody'));
  await captureScreen('meetings-sms-body');
  await pressButton(page, '关闭');
  await pressButton(page, /^确认发送/);
  await captureScreen('meetings-send');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('meetings.form.editTitle'));
  await captureScreen('meetings-form');
});

test('the tally', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openTally(page, TITLE);
  await captureScreen('meetings-tally');
  await pressButton(page, t('meetings.resend.button'));
  await captureScreen('meetings-resend');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, '呼叫陈致远');
  await selectTab(page, '请假');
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
  await pressButton(page, t('common.more'));
  await captureScreen('meetings-menu');
  await pressButton(page, t('meetings.report.title'));
  await page.getByRole('button', { name: t('meetings.report.copy') }).waitFor();
  await captureScreen('meetings-report');
  await pressButton(page, '关闭');
  await selectMenuAction(page, t('meetings.amendment.action'));
  await page.getByLabel(t('meetings.form.place')).fill('县应急指挥中心');
  await captureScreen('meetings-amendment');
  await pressButton(page, t('meetings.amendment.submit'));
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('meetings-amendment-cost');
});
