import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFileExport } from '@/hooks/useFileExport';
import {
  exportMeetingTally,
  recordPhoneResponse,
  recordUnansweredCall,
  resendMeetingNotice,
  retryInvitationSms,
  type InvitationResponse,
  type MeetingTally,
  type ResendResult,
} from '@/services/api/generated';
import { showInfo, showSuccess } from '@/services/feedback';
import { describeExclusions } from '@/utils/meetings/tallyText';

const MAX_TOAST_NAME_COUNT = 3;

export function useTallyExport(meetingId: string): ReturnType<typeof useFileExport> {
  return useFileExport((options) => exportMeetingTally({ ...options, path: { meeting_id: meetingId } }));
}

export function useResendNotice({ meeting, maxSendCount }: MeetingTally): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();

  function showResult({ sentPersonIds, exclusions }: ResendResult): void {
    const text = [
      t('meetings.resend.done', { count: sentPersonIds.length }),
      ...describeExclusions(exclusions, { t, maxSendCount, maxNameCount: MAX_TOAST_NAME_COUNT }),
    ].join(t('meetings.clauseSeparator'));
    const showToast = sentPersonIds.length > 0 ? showSuccess : showInfo;
    showToast(text);
  }

  return useMutation({
    mutationFn: () => resendMeetingNotice({ path: { meeting_id: meeting.id } }),
    onSuccess: ({ data }) => showResult(data),
  });
}

export function useRetrySms(invitationId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => retryInvitationSms({ path: { invitation_id: invitationId } }) });
}

/** Takes the response given on the phone, or null if nobody answered. */
export function useRecordCall(invitationId: string): UseMutationResult<unknown, Error, InvitationResponse | null> {
  const { t } = useTranslation();
  const path = { invitation_id: invitationId };
  return useMutation({
    mutationFn: (body) => (body ? recordPhoneResponse({ path, body }) : recordUnansweredCall({ path })),
    onSuccess: () => showSuccess(t('meetings.call.recorded')),
  });
}
