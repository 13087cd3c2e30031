import type { ScreenRegistry } from '@/types/navigation';
import type { MeetingsRoutes } from '@/types/navigation/meetings';

import { InviteeGroupFormScreen } from './InviteeGroupFormScreen';
import { InviteeGroupListScreen } from './InviteeGroupListScreen';
import { MeetingAmendmentScreen } from './MeetingAmendmentScreen';
import { MeetingDetailScreen } from './MeetingDetailScreen';
import { MeetingFormScreen } from './MeetingFormScreen';
import { MeetingInviteesScreen } from './MeetingInviteesScreen';
import { MeetingPreviewScreen } from './MeetingPreviewScreen';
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
  InviteeGroupList: InviteeGroupListScreen,
  InviteeGroupForm: InviteeGroupFormScreen,
};
