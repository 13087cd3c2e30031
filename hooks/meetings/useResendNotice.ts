import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { MeetingTally, ResendResult } from '@/services/api/generated';
import { resendMeetingNoticeMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { requestConfirmation, showInfo, showSuccess } from '@/services/feedback';
import { describeExclusions, describeResend } from '@/utils/meetings/tallyText';

const MAX_TOAST_NAME_COUNT = 3;

/** `confirmResend` states the cost and names everyone who is excluded, and resends once the user confirms. */
export function useResendNotice(tally: MeetingTally): { confirmResend: () => Promise<void>; isResending: boolean } {
  const { t } = useTranslation();
  const mutation = useMutation({ ...resendMeetingNoticeMutation(), onSuccess: showResult });

  function showResult({ sentPersonIds, exclusions }: ResendResult): void {
    const text = [
      t('meetings.resend.done', { count: sentPersonIds.length }),
      ...describeExclusions(exclusions, { t, maxSendCount: tally.maxSendCount, maxNameCount: MAX_TOAST_NAME_COUNT }),
    ].join(t('meetings.clauseSeparator'));
    const showToast = sentPersonIds.length > 0 ? showSuccess : showInfo;
    showToast(text);
  }

  async function confirmResend(): Promise<void> {
    const message = describeResend(tally, { t }).join('\n');
    if (tally.resendEstimate.recipientCount === 0) {
      const title = t('meetings.resend.noRecipients');
      await requestConfirmation({ title, message, confirmLabel: t('common.acknowledge'), cancelLabel: null });
      return;
    }
    if (
      await requestConfirmation({
        title: t('meetings.resend.title'),
        message,
        confirmLabel: t('meetings.resend.confirm'),
      })
    ) {
      mutation.mutate({ path: { meeting_id: tally.meeting.id } });
    }
  }

  return { confirmResend, isResending: mutation.isPending };
}
