import { useMutation, type MutationMeta, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  addMeetingInvitees,
  amendMeeting,
  cancelMeeting,
  previewAddedInvitees,
  previewMeetingAmendment,
  previewMeetingCancellation,
  type InviteeSelection,
  type MeetingAmendment,
  type SmsPreview,
} from '@/services/api/generated';
import { requestConfirmation, showSuccess } from '@/services/feedback';

/** Resolves to whether the user confirmed the cost and the change was applied. */
type CostedChange<Body> = UseMutationResult<boolean, Error, Body>;

interface CostedChangeOptions<Body> {
  name: 'amend' | 'addInvitees' | 'cancel';
  fetchPreview(body: Body): Promise<{ data: SmsPreview }>;
  applyChange(body: Body): Promise<unknown>;
  meta?: MutationMeta;
}

export function useAmendMeeting(meetingId: string): CostedChange<MeetingAmendment> {
  const path = { meeting_id: meetingId };
  return useCostedChange({
    name: 'amend',
    fetchPreview: (body) => previewMeetingAmendment({ path, body }),
    applyChange: (body) => amendMeeting({ path, body }),
    meta: { showsErrorInline: true },
  });
}

export function useAddInvitees(meetingId: string): CostedChange<InviteeSelection> {
  const path = { meeting_id: meetingId };
  return useCostedChange({
    name: 'addInvitees',
    fetchPreview: (body) => previewAddedInvitees({ path, body }),
    applyChange: (body) => addMeetingInvitees({ path, body }),
  });
}

export function useCancelMeeting(meetingId: string): CostedChange<void> {
  const path = { meeting_id: meetingId };
  return useCostedChange({
    name: 'cancel',
    fetchPreview: () => previewMeetingCancellation({ path }),
    applyChange: () => cancelMeeting({ path }),
  });
}

/** Show the SMS that a change sends, with its cost, and apply the change once the user confirms. */
function useCostedChange<Body>({
  name,
  fetchPreview,
  applyChange,
  meta,
}: CostedChangeOptions<Body>): CostedChange<Body> {
  const { t } = useTranslation();
  return useMutation({
    meta,
    async mutationFn(body) {
      const { data: preview } = await fetchPreview(body);
      const isConfirmed = await requestConfirmation({
        title: t(`meetings.changes.${name}.title`),
        message: t('meetings.preview.costSummary', preview),
        quotedText: preview.smsText,
        confirmLabel: t(`meetings.changes.${name}.confirm`),
        cancelLabel: t('common.back'),
        isDestructive: name === 'cancel',
      });
      if (isConfirmed) {
        await applyChange(body);
        showSuccess(t(`meetings.changes.${name}.done`));
      }
      return isConfirmed;
    },
  });
}
