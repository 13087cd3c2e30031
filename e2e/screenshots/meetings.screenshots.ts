import { test } from './fixtures';
import { openDraft, openTally } from '../support/meetings';
import { disconnect } from '../support/offline';
import { openTab, pressButton, selectMenuAction, selectTab } from '../support/preview';
import { matchStart, t } from '../support/translations';

const TITLE = '全县安全生产工作部署会';
const DRAFT_TITLE = '全县森林防灭火暨道路交通安全工作电视电话会议';
const CANCELLED_TITLE = '年度档案工作培训会';

test('meetings of an invitee', async ({ page, openDemo, captureScreen }) => {
  await openDemo('leader');
  await openTab(page, t('tabs.meetings'));
  await captureScreen('meetings-list');
  await pressButton(page, new RegExp(CANCELLED_TITLE));
  await captureScreen('meetings-detail-cancelled');
  await pressButton(page, matchStart('meetings.invitees.title'));
  await captureScreen('meetings-invitees');
});

test('responding to a meeting', async ({ page, openDemo, captureScreen }) => {
  await openDemo('leader');
  await pressButton(page, matchStart('meetings.home.nextMeeting'));
  await captureScreen('meetings-detail');
  await disconnect(page);
  await pressButton(page, t('meetings.response.declineButton.unconfirmed'));
  await pressButton(page, t('meetings.response.declineButton.declined'));
  await page.getByRole('textbox', { name: t('meetings.response.reason') }).fill('赴市政府参加专题会议');
  await page.getByLabel(t('meetings.response.substitute')).fill('办公室主任周卫东');
  await captureScreen('meetings-decline');
  await pressButton(page, t('common.save'));
  await captureScreen('meetings-detail-waiting');
  await pressButton(page, t('meetings.response.attendButton.declined'));
  await captureScreen('meetings-detail-confirmed');
  await pressButton(page, t('common.back'));
  await captureScreen('meetings-home-confirmed');
});

test('creating a meeting', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openTab(page, t('tabs.meetings'));
  await selectTab(page, t('meetings.list.created.tab'));
  await captureScreen('meetings-list-created');
  await pressButton(page, t('meetings.form.createTitle'));
  await pressButton(page, t('meetings.form.submit'));
  await captureScreen('meetings-form-errors');
});

test('saved groups', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openTab(page, t('tabs.meetings'));
  await pressButton(page, t('meetings.form.createTitle'));
  await pressButton(page, t('meetings.groups.manage'));
  await captureScreen('meetings-groups');
  await pressButton(page, t('meetings.groups.create'));
  await pressButton(page, t('common.save'));
  await captureScreen('meetings-group-errors');
  await pressButton(page, t('common.close'));
  await pressButton(page, /^安委会成员/);
  await captureScreen('meetings-group-form');
  await pressButton(page, t('common.delete'));
  await captureScreen('meetings-group-delete');
});

test('previewing a draft', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openDraft(page, DRAFT_TITLE);
  await captureScreen('meetings-preview');
  await pressButton(page, t('meetings.preview.editBody'));
  await captureScreen('meetings-sms-body');
  await pressButton(page, t('common.close'));
  await pressButton(page, matchStart('meetings.send.button'));
  await captureScreen('meetings-send');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('meetings.draft.delete'));
  await captureScreen('meetings-draft-delete');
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
  await pressButton(page, t('common.callPerson', { name: '陈致远' }));
  await selectTab(page, t('meetings.call.results.declined'));
  await captureScreen('meetings-call');
  await pressButton(page, t('common.close'));
  await pressButton(page, matchStart('meetings.tally.groups.declined'));
  await captureScreen('meetings-responses');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));
  await captureScreen('meetings-tally-list');
});

test('a cancelled meeting', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openTally(page, CANCELLED_TITLE);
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
  await pressButton(page, t('common.back'));
  await selectMenuAction(page, t('meetings.changes.cancel.confirm'));
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('meetings-cancel');
  await pressButton(page, t('common.back'));
  await selectMenuAction(page, t('meetings.invitees.add'));
  await page.getByRole('dialog', { name: t('meetings.invitees.add') }).waitFor();
  await captureScreen('meetings-add-invitees');
});

test('amending a meeting', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openTally(page, TITLE);
  await selectMenuAction(page, t('meetings.amendment.action'));
  await page.getByLabel(t('meetings.form.place')).fill('县应急指挥中心');
  await captureScreen('meetings-amendment');
  await pressButton(page, t('meetings.amendment.submit'));
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('meetings-amendment-cost');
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
  await pressButton(page, matchStart('meetings.tally.groups.declined'));
  await captureQueryStates('meetings-responses');
});

test('query states of the report and the amendment', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('officeAdmin');
  await openTally(page, TITLE);
  await selectMenuAction(page, t('meetings.report.title'));
  await page.getByRole('button', { name: t('meetings.report.copy') }).waitFor();
  await captureQueryStates('meetings-report');
  await pressButton(page, t('common.back'));
  await selectMenuAction(page, t('meetings.amendment.action'));
  await page.getByLabel(t('meetings.form.place')).waitFor();
  await captureQueryStates('meetings-amendment');
});
