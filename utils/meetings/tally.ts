import type { InvitationDetail, MeetingTally } from '@/services/api/generated';

/** The groups that need follow-up, in the order in which the tally lists their people. */
export const FOLLOW_UP_GROUPS = ['unconfirmedLeaders', 'unconfirmedStaff', 'needsCall'] as const;
/** The groups that the tally shows as one row each. */
export const RESPONSE_GROUPS = ['needsReconfirmation', 'confirmed', 'declined'] as const;

export type ResponseGroup = (typeof RESPONSE_GROUPS)[number];
export type TallyGroup = ResponseGroup | (typeof FOLLOW_UP_GROUPS)[number];

export interface TallyRow {
  group: TallyGroup;
  groupSize: number;
  invitation: InvitationDetail;
}

export function getGroupInvitations(tally: MeetingTally, group: TallyGroup): InvitationDetail[] {
  const answered = [...tally.confirmed, ...tally.declined];
  switch (group) {
    case 'needsCall':
      return answered.filter((invitation) => invitation.needsCall || hasMissedChange(invitation));
    case 'needsReconfirmation':
      return answered.filter((invitation) => invitation.needsReconfirmation);
    default:
      return tally[group];
  }
}

export function buildTallyRows(tally: MeetingTally, groups: readonly TallyGroup[]): TallyRow[] {
  return groups.flatMap((group) => {
    const invitations = getGroupInvitations(tally, group);
    return invitations.map((invitation) => ({ group, groupSize: invitations.length, invitation }));
  });
}

export function listInvitations(tally: MeetingTally): InvitationDetail[] {
  return [...tally.unconfirmedLeaders, ...tally.unconfirmedStaff, ...tally.confirmed, ...tally.declined];
}

/** A failed SMS no longer matters once the invitee has responded to its content by another channel. */
export function hasRelevantSmsFailure(invitation: InvitationDetail): boolean {
  return invitation.status === 'unconfirmed' ? invitation.smsStatus === 'failed' : hasMissedChange(invitation);
}

function hasMissedChange({ smsStatus, smsKind, needsReconfirmation }: InvitationDetail): boolean {
  return smsStatus === 'failed' && (needsReconfirmation || smsKind === 'meeting_cancellation');
}
