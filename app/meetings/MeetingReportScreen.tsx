import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, Card, QueryView, Screen, ScrollContent, Typography } from '@/components/ui';
import { useAttendanceReport } from '@/hooks/meetings/useMeetings';
import { copyText } from '@/services/clipboard';
import type { StackScreenProps } from '@/types/navigation';

export function MeetingReportScreen({ route }: StackScreenProps<'MeetingReport'>): ReactElement {
  const { t } = useTranslation();
  const query = useAttendanceReport(route.params.meetingId);

  return (
    <Screen title={t('meetings.report.title')}>
      <QueryView query={query} skeleton="detail">
        {({ text }) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <Card>
                <Typography selectable>{text}</Typography>
              </Card>
            </ScrollContent>
            <BottomBar>
              <Button
                grow={1}
                icon="copy-outline"
                label={t('meetings.report.copy')}
                onPress={() => copyText(text, t('meetings.report.copied'))}
              />
            </BottomBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
