import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useEnqueueAction, useRejectedActions, useWaitingActions } from '@/hooks/offline/useActionQueue';
import { useServices } from '@/hooks/useServices';
import type { InvitationResponse, InvitationSummary, MeetingDetail, MeetingListItem } from '@/services/api/generated';
import { showQueuedResult } from '@/services/feedback';

export type MeetingWithInvitation = MeetingListItem | MeetingDetail;

/** Return the user's invitation, overlaid with their latest queued response. */
export function useOwnInvitation(meeting: MeetingWithInvitation): (InvitationSummary & { isWaiting: boolean }) | null {
  const waitingAction = useWaitingActions('respondToMeeting').findLast(
    ({ payload }) => payload.meetingId === meeting.id,
  );
  if (!meeting.invitation) {
    return null;
  }
  if (!waitingAction) {
    return { ...meeting.invitation, isWaiting: false };
  }
  const { status, declineReason = '', substitute = '' } = waitingAction.payload;
  return {
    ...meeting.invitation,
    status,
    declineReason,
    substitute,
    // The server will store this id, so a further queued response names it as its predecessor.
    responseId: waitingAction.id,
    needsReconfirmation: false,
    isWaiting: true,
  };
}

/** A new response replaces the meeting's rejected responses in the action queue. */
export function useRespondToMeeting(
  meeting: MeetingWithInvitation,
): UseMutationResult<unknown, Error, InvitationResponse> {
  const { t } = useTranslation();
  const enqueueAction = useEnqueueAction();
  const { actionQueue } = useServices();
  const rejectedActions = useRejectedActions('respondToMeeting').filter(
    ({ payload }) => payload.meetingId === meeting.id,
  );
  const responseId = useOwnInvitation(meeting)?.responseId ?? null;
  const precondition = { startAt: meeting.startAt, place: meeting.place, responseId };
  return useMutation({
    // The queue refetches once it has sent the action.
    meta: { isReadOnly: true },
    async mutationFn(response) {
      await enqueueAction({
        type: 'respondToMeeting',
        subject: meeting.title,
        payload: { ...response, meetingId: meeting.id, precondition },
      });
      await actionQueue.removeActions(rejectedActions.map(({ id }) => id));
    },
    onSuccess: () => showQueuedResult(t('meetings.response.submitted')),
  });
}
