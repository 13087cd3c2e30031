import type { InvitationDetail, MeetingTally } from '@/services/api/generated';

export function buildInvitation(overrides: Partial<InvitationDetail> = {}): InvitationDetail {
  return {
    id: 'invitation-1',
    meetingId: 'meeting-1',
    personId: 'person-1',
    person: {
      id: 'person-1',
      name: '陈致远',
      phone: '19900000002',
      title: '副县长',
      departmentName: '县政府',
      isLeader: true,
      active: true,
    },
    status: 'unconfirmed',
    channel: null,
    responseId: null,
    respondedAt: null,
    recordedByName: null,
    declineReason: '',
    substitute: '',
    needsReconfirmation: false,
    needsCall: false,
    unansweredCallAt: null,
    sendCount: 1,
    lastSentAt: '2027-01-11T01:00:00Z',
    smsKind: 'meeting_notice',
    smsStatus: 'delivered',
    smsFailureReason: null,
    replies: [],
    ...overrides,
  };
}

export function buildTally(overrides: Partial<MeetingTally> = {}): MeetingTally {
  return {
    meeting: {
      id: 'meeting-1',
      title: '安全生产部署会',
      startAt: '2027-01-12T01:00:00Z',
      place: '第一会议室',
      state: 'sent',
      allowedActions: [],
    },
    unconfirmedLeaders: [],
    unconfirmedStaff: [],
    confirmed: [],
    declined: [],
    maxSendCount: 3,
    resendEstimate: { recipientCount: 0, estimatedCost: '0.00', exclusions: [] },
    isSmsStalled: false,
    ...overrides,
  };
}
