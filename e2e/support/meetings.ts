import { expect, type Page } from '@playwright/test';

import type { InvitationDetail, MeetingFields, MeetingDetail, MeetingTally } from '@/services/api/generated';
import { listInvitations } from '@/utils/meetings/tally';

import { getFutureInstant } from './clock';
import { getVisibleText, openTab, pressButton, selectTab } from './preview';
import type { Account, TestServer } from './testServer';
import { matchStart, t } from './translations';

const SIGNATURE_AND_REPLY_HINT = '【合署】参加请回复1，请假回复2。';

/** Return a body that makes the whole SMS `characterCount` characters long. */
export function buildSmsBody(characterCount: number): string {
  return '。'.padStart(characterCount - SIGNATURE_AND_REPLY_HINT.length, '请携带汇报材料准时参会。');
}

export async function createDraft(server: TestServer, people: { id: string }[], fields: Partial<MeetingFields> = {}) {
  const { data } = await server.admin.api.post<MeetingDetail>('/meetings', {
    title: `第${server.generateSequenceNumber()}次工作例会`,
    startAt: getFutureInstant(23),
    place: '第一会议室',
    content: '请携带汇报材料',
    personIds: people.map((person) => person.id),
    ...fields,
  });
  return data;
}

/** Resolves once the gateway has accepted or rejected every notice. */
export async function sendMeeting(server: TestServer, people: { id: string }[], fields?: Partial<MeetingFields>) {
  const meeting = await createDraft(server, people, fields);
  await server.admin.api.post(`/meetings/${meeting.id}/send`);
  await waitForOutbox(server, meeting.id);
  return meeting;
}

export async function getInvitations(server: TestServer, meetingId: string): Promise<InvitationDetail[]> {
  const { data } = await server.admin.api.get<MeetingTally>(`/meetings/${meetingId}/tally`);
  return listInvitations(data);
}

export async function waitForOutbox(server: TestServer, meetingId: string) {
  await expect
    .poll(async () => (await getInvitations(server, meetingId)).map((invitation) => invitation.smsStatus))
    .not.toContain('queued');
}

/** The app shows a response as soon as it is queued, so only the server can tell that it has arrived. */
export async function waitForConfirmation(invitee: Account, meetingId: string) {
  await expect
    .poll(async () => (await invitee.api.get<MeetingDetail>(`/meetings/${meetingId}`)).data.invitation?.status)
    .toBe('confirmed');
}

export async function sendSmsReply(server: TestServer, person: { phone: string }, body: string) {
  await server.api.post('/dev/sms/replies', { from: person.phone, body });
}

/** Open a tally from Home. */
export async function openTally(page: Page, title: string) {
  await pressButton(page, matchStart('meetings.home.tallies'));
  await pressButton(page, new RegExp(title));
  await getVisibleText(page, matchStart('meetings.tally.total')).waitFor();
}

export async function openDraft(page: Page, title: string) {
  await openTab(page, t('tabs.meetings'));
  await selectTab(page, t('meetings.list.created.tab'));
  await pressButton(page, new RegExp(title));
}

/** Open the form and fill it in, accepting the suggested time of tomorrow morning. */
export async function fillMeetingForm(page: Page, { title, place }: { title: string; place: string }) {
  await openTab(page, t('tabs.meetings'));
  await pressButton(page, t('meetings.form.createTitle'));
  await page.getByLabel(t('meetings.form.title')).fill(title);
  await page.getByLabel(t('meetings.form.place')).fill(place);
  await pressButton(page, matchStart('meetings.form.startAt'));
  await pressButton(page, t('common.confirm'));
}
