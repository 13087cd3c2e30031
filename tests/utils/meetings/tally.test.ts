import type { InvitationDetail } from '@/services/api/generated';
import { getGroupInvitations } from '@/utils/meetings/tally';

import { buildInvitation, buildTally } from './fixtures';

function isListedForCall(overrides: Partial<InvitationDetail>) {
  const tally = buildTally({ confirmed: [buildInvitation({ status: 'confirmed', ...overrides })] });
  return getGroupInvitations(tally, 'needsCall').length === 1;
}

describe('an invitee who confirmed', () => {
  test('needs a call when their SMS reply is ambiguous', () => {
    expect(isListedForCall({ needsCall: true })).toBe(true);
  });

  test('needs a call when the change notice failed', () => {
    expect(isListedForCall({ smsKind: 'meeting_change', smsStatus: 'failed', needsReconfirmation: true })).toBe(true);
  });

  test('needs a call when the cancellation failed', () => {
    expect(isListedForCall({ smsKind: 'meeting_cancellation', smsStatus: 'failed' })).toBe(true);
  });

  test('needs no call when only the first notice failed', () => {
    expect(isListedForCall({ smsStatus: 'failed' })).toBe(false);
  });
});
