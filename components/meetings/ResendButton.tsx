import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useResendNotice } from '@/hooks/meetings/useTallyMutations';
import type { MeetingTally } from '@/services/api/generated';
import { requestConfirmation } from '@/services/feedback';
import { describeResend } from '@/utils/meetings/tallyText';

/** States the cost and names everyone who is excluded, and resends once the user confirms. */
export function ResendButton({ tally }: { tally: MeetingTally }): ReactElement {
  const { t } = useTranslation();
  const resendNotice = useResendNotice(tally);

  async function confirmResend(): Promise<void> {
    const message = describeResend(tally, { t }).join('\n');
    if (tally.resendEstimate.recipientCount === 0) {
      const title = t('meetings.resend.noRecipients');
      await requestConfirmation({ title, message, confirmLabel: t('common.acknowledge'), cancelLabel: null });
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('meetings.resend.title'),
      message,
      confirmLabel: t('meetings.resend.confirm'),
    });
    if (isConfirmed) {
      resendNotice.mutate();
    }
  }

  return (
    <Button grow={1} label={t('meetings.resend.button')} isLoading={resendNotice.isPending} onPress={confirmResend} />
  );
}
