import { respondToMeeting, type AppInvitationResponse } from '@/services/api/generated';
import type { ActionContext } from '@/services/offline/actionTypes';

type ResponsePayload = Omit<AppInvitationResponse, 'id'> & { meetingId: string };

export const meetingActions = {
  respondToMeeting: ({ meetingId, ...response }: ResponsePayload, { actionId, requestOptions }: ActionContext) =>
    respondToMeeting({ ...requestOptions, path: { meeting_id: meetingId }, body: { ...response, id: actionId } }),
};
