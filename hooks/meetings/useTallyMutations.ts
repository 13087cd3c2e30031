import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useFileExport } from '@/hooks/useFileExport';
import {
  exportMeetingTally,
  recordPhoneResponse,
  recordUnansweredCall,
  resendMeetingNotice,
  retryInvitationSms,
  type InvitationResponse,
  type ResendResult,
} from '@/services/api/generated';

export function useTallyExport(meetingId: string): ReturnType<typeof useFileExport> {
  return useFileExport((options) => exportMeetingTally({ ...options, path: { meeting_id: meetingId } }));
}

export function useResendNotice(meetingId: string): UseMutationResult<{ data: ResendResult }, Error, void> {
  return useMutation({ mutationFn: () => resendMeetingNotice({ path: { meeting_id: meetingId } }) });
}

export function useRetrySms(invitationId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => retryInvitationSms({ path: { invitation_id: invitationId } }) });
}

/** Takes the response given on the phone, or null if nobody answered. */
export function useRecordCall(invitationId: string): UseMutationResult<unknown, Error, InvitationResponse | null> {
  const path = { invitation_id: invitationId };
  return useMutation({
    mutationFn: (body) => (body ? recordPhoneResponse({ path, body }) : recordUnansweredCall({ path })),
  });
}
