import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button } from '@/components/ui';
import { useSendMeeting } from '@/hooks/meetings/useDraftMutations';
import type { SmsPreview } from '@/services/api/generated';
import { requestConfirmation, showSuccess } from '@/services/feedback';

interface SendBarProps {
  meetingId: string;
  preview: SmsPreview;
  onKeepDraft: () => void;
  onSent: () => void;
}

export function SendBar({ meetingId, preview, onKeepDraft, onSent }: SendBarProps): ReactElement {
  const { t } = useTranslation();
  const sendMeeting = useSendMeeting(meetingId);
  const hasRecipients = preview.recipientCount > 0;

  function keepDraft(): void {
    showSuccess(t('meetings.draft.saved'));
    onKeepDraft();
  }

  async function confirmSending(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('meetings.send.title'),
      message: t('meetings.preview.costSummary', preview),
      confirmLabel: t('meetings.send.confirm'),
    });
    if (isConfirmed) {
      sendMeeting.mutate(undefined, {
        onSuccess() {
          showSuccess(t('meetings.send.done'));
          onSent();
        },
      });
    }
  }

  return (
    <BottomBar hint={t(hasRecipients ? 'meetings.send.hint' : 'errors.no_invitees')}>
      <Button variant="secondary" label={t('meetings.draft.keep')} onPress={keepDraft} />
      <Button
        grow={1}
        label={t('meetings.send.button', { cost: preview.estimatedCost })}
        isDisabled={!hasRecipients}
        isLoading={sendMeeting.isPending}
        onPress={confirmSending}
      />
    </BottomBar>
  );
}
