import { i18n } from '@/config/i18n';
import type { InvitationDetail } from '@/services/api/generated';
import { createDateFormatter } from '@/utils/dateFormatter';
import { listInvitationNotes } from '@/utils/meetings/invitationNotes';

import { buildInvitation } from './fixtures';

const t = i18n.getFixedT('en');
const context = {
  t,
  formatInstant: createDateFormatter(t, 'en').formatInstant,
  maxSendCount: 3,
  acceptsResponses: true,
};

test.each<[Partial<InvitationDetail>, string]>([
  [{ sendCount: 0, smsStatus: null }, '县政府 · 副县长\nNot texted'],
  [{ sendCount: 3, smsStatus: 'queued' }, '县政府 · 副县长\nQueued · 3/3 sends'],
  [{ sendCount: 3 }, '3/3 sends. Please call.'],
  [{ smsStatus: 'failed', smsFailureReason: 'outcome_unknown' }, 'SMS failed, but may have gone out'],
  [
    { status: 'confirmed', channel: 'phone', recordedByName: '林晓雯' },
    '县政府 · 副县长\nConfirmed · By phone, recorded by 林晓雯',
  ],
])('an invitation with %j has the note %j', (overrides, expectedText) => {
  expect(listInvitationNotes(buildInvitation(overrides), context)).toMatchObject([{ text: expectedText }]);
});

test('no call is suggested once the meeting accepts no responses', () => {
  const invitation = buildInvitation({ sendCount: 3, smsStatus: 'delivered' });

  const notes = listInvitationNotes(invitation, { ...context, acceptsResponses: false });

  expect(notes).toMatchObject([{ text: '县政府 · 副县长\nDelivered · 3/3 sends' }]);
});
