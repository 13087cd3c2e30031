import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CancellationBanner } from '@/components/meetings/CancellationBanner';
import { MeetingInfoCard } from '@/components/meetings/MeetingInfoCard';
import { MeetingLinks } from '@/components/meetings/MeetingLinks';
import { ResponseButtons } from '@/components/meetings/ResponseButtons';
import { BottomBar, Card, QueryView, Screen, ScrollContent, Section, Typography } from '@/components/ui';
import { useMeeting } from '@/hooks/meetings/useMeetings';
import type { StackScreenProps } from '@/types/navigation';

export function MeetingDetailScreen({ route }: StackScreenProps<'MeetingDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useMeeting(route.params.meetingId);
  return (
    <Screen title={t('meetings.detail.title')}>
      <QueryView query={query} skeleton="detail">
        {(meeting) => (
          <>
            {meeting.state === 'cancelled' && <CancellationBanner />}
            <ScrollContent onRefresh={query.refetch}>
              <MeetingInfoCard meeting={meeting} />
              {meeting.content !== '' && (
                <Section title={t('meetings.detail.content')}>
                  <Card>
                    <Typography selectable>{meeting.content}</Typography>
                  </Card>
                </Section>
              )}
              <MeetingLinks meeting={meeting} />
            </ScrollContent>
            {meeting.allowedActions.includes('respond') && (
              <BottomBar hint={t('meetings.detail.smsHint')}>
                <ResponseButtons meeting={meeting} />
              </BottomBar>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
