import { maxLengths } from '@/services/api/generated/limits.gen';
import { shiftIsoDate } from '@/utils/dates';

import { test } from './fixtures';
import { buildSmsBody, createDraft, openDraft, openTally, sendMeeting, sendSmsReply } from '../support/meetings';
import { getVisibleText, openTab, pickDateTime, pressButton, selectMenuAction } from '../support/preview';
import type { TestServer } from '../support/testServer';
import { matchStart, t } from '../support/translations';

const { DepartmentCreate, InvitationResponse, MeetingFields, PersonCreate } = maxLengths;
const LONGEST_FIELDS = {
  title: ''.padEnd(MeetingFields.title, '全县安全生产工作部署会'),
  place: ''.padEnd(MeetingFields.place, '县政府三楼第一会议室'),
  smsBody: buildSmsBody(MeetingFields.smsBody),
};

test.use({ hasDemoData: false });

async function createLongestMeeting(server: TestServer) {
  const department = await server.createDepartment(''.padEnd(DepartmentCreate.name, '住房和城乡建设局'));
  const fields = {
    name: ''.padEnd(PersonCreate.name, '阿不都热合曼'),
    title: ''.padEnd(PersonCreate.title, '党组书记兼局长'),
    departmentId: department.id,
    isLeader: true,
  };
  const decliner = await server.createAccount(fields);
  const unreachable = await server.createPerson(fields);
  await server.api.put('/dev/sms/behavior', { failingPhones: [unreachable.phone] });
  const meeting = await sendMeeting(server, [decliner, unreachable], LONGEST_FIELDS);
  await sendSmsReply(server, decliner, '在外地，请回电');
  await decliner.api.put(`/meetings/${meeting.id}/response`, {
    status: 'declined',
    declineReason: ''.padEnd(InvitationResponse.declineReason, '赴市政府参加专题会议'),
    substitute: ''.padEnd(InvitationResponse.substitute, '副局长张伟'),
  });
  return { meeting, decliner };
}

test('meetings on a new installation', async ({ page, server, openApp, captureScreen }) => {
  await openApp(server.admin);
  await openTab(page, t('tabs.meetings'));
  await captureScreen('meetings-empty');
  await pressButton(page, t('meetings.form.createTitle'));
  await captureScreen('meetings-form-empty');
  await pressButton(page, t('meetings.groups.manage'));
  await captureScreen('meetings-groups-empty');
});

test('the longest draft, without invitees', async ({ page, server, openApp, captureScreen }) => {
  const meeting = await createDraft(server, [], LONGEST_FIELDS);
  await openApp(server.admin);
  await openDraft(page, meeting.title);
  await captureScreen('meetings-longest-preview');
  await pressButton(page, t('meetings.preview.editBody'));
  await page.getByRole('textbox').fill(`${meeting.smsBody}。`);
  await pressButton(page, t('common.save'));
  await getVisibleText(page, matchStart('errors.sms_too_long')).waitFor();
  await captureScreen('meetings-sms-body-error');
});

test('the longest texts for an invitee', async ({ page, server, openApp, captureScreen }) => {
  const { meeting, decliner } = await createLongestMeeting(server);
  await openApp(decliner);
  await getVisibleText(page, t('meetings.home.nextMeeting')).waitFor();
  await captureScreen('meetings-longest-home');
  await openTab(page, t('tabs.meetings'));
  await captureScreen('meetings-longest-list');
  await pressButton(page, new RegExp(meeting.title));
  await captureScreen('meetings-longest-detail');
});

test('the longest texts in a tally', async ({ page, server, openApp, captureScreen }) => {
  const { meeting } = await createLongestMeeting(server);
  await openApp(server.admin);
  await openTally(page, meeting.title);
  await captureScreen('meetings-longest-tally');
  await pressButton(page, matchStart('meetings.tally.groups.declined'));
  await captureScreen('meetings-longest-responses');
  await pressButton(page, matchStart('common.callPerson'));
  await captureScreen('meetings-longest-call');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.back'));
  await pressButton(page, matchStart('meetings.tally.groups.confirmed'));
  await captureScreen('meetings-responses-empty');
  await pressButton(page, t('common.back'));
  await selectMenuAction(page, t('meetings.amendment.action'));
  await page.getByLabel(t('meetings.form.place')).fill('大礼堂');
  await pickDateTime(page, matchStart('meetings.form.startAt'), `${shiftIsoDate(meeting.startAt, 1)}T15:00`);
  await captureScreen('meetings-longest-amendment');
  await pressButton(page, t('meetings.amendment.submit'));
  await captureScreen('meetings-sms-body-review');
  await pressButton(page, t('meetings.smsBody.useCustom'));
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('meetings-longest-amendment-cost');
});

test('a tally whose notices wait for the gateway', async ({ page, server, openApp, captureScreen }) => {
  const meeting = await createDraft(server, [await server.createPerson()]);
  await server.api.put('/dev/sms/behavior', { isUnreachable: true });
  await server.admin.api.post(`/meetings/${meeting.id}/send`);
  await openApp(server.admin);
  await openTally(page, meeting.title);
  await getVisibleText(page, t('meetings.tally.smsStalled')).waitFor();
  await captureScreen('meetings-tally-stalled');
  await pressButton(page, t('meetings.resend.button'));
  await captureScreen('meetings-resend-excluded');
});
