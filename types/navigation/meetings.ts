import type { InviteeGroupResponse, MeetingTab } from '@/services/api/generated';
import type { ResponseGroup } from '@/utils/meetings/tally';

export type MeetingsRoutes = {
  /** Without parameters, the form starts empty. */
  MeetingForm: { mode: 'edit' | 'copy'; meetingId: string } | undefined;
  MeetingPreview: { meetingId: string };
  MeetingDetail: { meetingId: string };
  MeetingInvitees: { meetingId: string };
  MeetingAmendment: { meetingId: string };
  MeetingTallyList: undefined;
  MeetingTally: { meetingId: string };
  MeetingResponses: { meetingId: string; group: ResponseGroup };
  MeetingReport: { meetingId: string };
  InviteeGroupList: undefined;
  InviteeGroupForm: Partial<InviteeGroupResponse>;
};

export type MeetingListParams = { tab: MeetingTab } | undefined;
