import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button } from '@/components/ui';
import { useSendMeeting } from '@/hooks/meetings/useDraftMutations';
import { useCloseAfterSave } from '@/hooks/useCloseAfterSave';
import type { SmsPreview } from '@/services/api/generated';
import { requestConfirmation } from '@/services/feedback';

interface SendBarProps {
  meetingId: string;
  preview: SmsPreview;
  onSent: () => void;
}

export function SendBar({ meetingId, preview, onSent }: SendBarProps): ReactElement {
  const { t } = useTranslation();
  const sendMeeting = useSendMeeting(meetingId);
  // The form has already saved the draft.
  const closePreview = useCloseAfterSave(false);
  const hasRecipients = preview.recipientCount > 0;

  async function confirmSending(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('meetings.send.title'),
      message: t('meetings.preview.costSummary', preview),
      confirmLabel: t('meetings.send.confirm'),
    });
    if (isConfirmed) {
      sendMeeting.mutate(undefined, { onSuccess: () => onSent() });
    }
  }

  return (
    <BottomBar hint={t(hasRecipients ? 'meetings.send.hint' : 'errors.no_invitees')}>
      <Button
        variant="secondary"
        label={t('meetings.draft.keep')}
        onPress={() => closePreview(t('meetings.draft.saved'))}
      />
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
