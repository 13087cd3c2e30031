import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CostCard } from '@/components/meetings/CostCard';
import { DraftActions } from '@/components/meetings/DraftActions';
import { InviteeStrip } from '@/components/meetings/InviteeStrip';
import { SendBar } from '@/components/meetings/SendBar';
import { SmsBodySheet } from '@/components/meetings/SmsBodySheet';
import { SmsTextCard } from '@/components/meetings/SmsTextCard';
import { QueryView, Screen, ScrollContent, Section } from '@/components/ui';
import { useSetSmsBody } from '@/hooks/meetings/useDraftMutations';
import { useInvitees, useMeeting, useNoticePreview } from '@/hooks/meetings/useMeetings';
import type { StackScreenProps } from '@/types/navigation';

export function MeetingPreviewScreen({ navigation, route }: StackScreenProps<'MeetingPreview'>): ReactElement {
  const { t } = useTranslation();
  const { meetingId } = route.params;
  const previewQuery = useNoticePreview(meetingId);
  const meetingQuery = useMeeting(meetingId);
  const { data: invitees } = useInvitees(meetingId);
  const setSmsBody = useSetSmsBody(meetingId);
  const [isEditingBody, setIsEditingBody] = useState(false);
  const closeSheet = (): void => setIsEditingBody(false);
  const openForm = (): void => navigation.navigate('MeetingForm', { mode: 'edit', meetingId });
  const openInvitees = (): void => navigation.navigate('MeetingInvitees', { meetingId });

  return (
    <Screen title={t('meetings.preview.title')}>
      <QueryView query={meetingQuery} skeleton="detail">
        {(meeting) => (
          <QueryView query={previewQuery} skeleton="detail">
            {(preview) => (
              <>
                <ScrollContent onRefresh={previewQuery.refetch}>
                  <SmsTextCard preview={preview} onEdit={() => setIsEditingBody(true)} />
                  {invitees && (
                    <InviteeStrip
                      title={t('meetings.preview.recipients')}
                      people={invitees}
                      onPress={invitees.length > 0 ? openInvitees : openForm}
                    />
                  )}
                  <Section title={t('meetings.preview.cost')}>
                    <CostCard preview={preview} />
                  </Section>
                  <DraftActions meetingId={meetingId} onEdit={openForm} onDeleted={navigation.goBack} />
                </ScrollContent>
                <SendBar
                  meetingId={meetingId}
                  preview={preview}
                  onSent={() => navigation.replace('MeetingTally', { meetingId })}
                />
                {isEditingBody && (
                  <SmsBodySheet
                    meeting={meeting}
                    isSaving={setSmsBody.isPending}
                    onSave={(smsBody, onError) => setSmsBody.mutate({ smsBody }, { onSuccess: closeSheet, onError })}
                    onClose={closeSheet}
                  />
                )}
              </>
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
