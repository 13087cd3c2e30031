import type { ScreenRegistry } from '@/types/navigation';
import type { MeetingsRoutes } from '@/types/navigation/meetings';

import { InviteeGroupFormScreen } from './InviteeGroupFormScreen';
import { InviteeGroupListScreen } from './InviteeGroupListScreen';
import { MeetingAmendmentScreen } from './MeetingAmendmentScreen';
import { MeetingDetailScreen } from './MeetingDetailScreen';
import { MeetingFormScreen } from './MeetingFormScreen';
import { MeetingInviteesScreen } from './MeetingInviteesScreen';
import { MeetingPreviewScreen } from './MeetingPreviewScreen';
import { MeetingReportScreen } from './MeetingReportScreen';
import { MeetingResponsesScreen } from './MeetingResponsesScreen';
import { MeetingTallyListScreen } from './MeetingTallyListScreen';
import { MeetingTallyScreen } from './MeetingTallyScreen';

export const meetingsScreens: ScreenRegistry<MeetingsRoutes> = {
  MeetingForm: MeetingFormScreen,
  MeetingPreview: MeetingPreviewScreen,
  MeetingDetail: MeetingDetailScreen,
  MeetingInvitees: MeetingInviteesScreen,
  MeetingAmendment: MeetingAmendmentScreen,
  MeetingTallyList: MeetingTallyListScreen,
  MeetingTally: MeetingTallyScreen,
  MeetingResponses: MeetingResponsesScreen,
  MeetingReport: MeetingReportScreen,
  InviteeGroupList: InviteeGroupListScreen,
  InviteeGroupForm: InviteeGroupFormScreen,
};
