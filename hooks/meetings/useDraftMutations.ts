import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createMeeting,
  deleteMeeting,
  sendMeeting,
  setMeetingSmsBody,
  updateMeeting,
  type MeetingDetail,
  type MeetingFields,
  type SmsBodyUpdate,
} from '@/services/api/generated';
import { showSuccess } from '@/services/feedback';

/** Update the draft with `draftId`, or create one. */
export function useSaveDraft(draftId: string | undefined): UseMutationResult<MeetingDetail, Error, MeetingFields> {
  return useMutation({
    async mutationFn(body) {
      const { data } = await (draftId
        ? updateMeeting({ path: { meeting_id: draftId }, body })
        : createMeeting({ body }));
      return data;
    },
    meta: { showsErrorInline: true },
  });
}

export function useSetSmsBody(meetingId: string): UseMutationResult<unknown, Error, SmsBodyUpdate> {
  return useMutation({
    mutationFn: (body) => setMeetingSmsBody({ path: { meeting_id: meetingId }, body }),
    meta: { showsErrorInline: true },
  });
}

export function useDeleteDraft(meetingId: string): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: () => deleteMeeting({ path: { meeting_id: meetingId } }),
    onSuccess: () => showSuccess(t('meetings.draft.deleted')),
  });
}

export function useSendMeeting(meetingId: string): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: () => sendMeeting({ path: { meeting_id: meetingId } }),
    onSuccess: () => showSuccess(t('meetings.send.done')),
  });
}
