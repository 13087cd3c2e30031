import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconText, Row, Touchable, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { MeetingsSummary } from '@/services/api/generated';

import { MeetingBadge } from './MeetingBadge';
import { ResponseButtons } from './ResponseButtons';

export function NextMeetingCard({ summary }: { summary: MeetingsSummary }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useDateFormatter();
  const meeting = summary.nextMeeting;
  if (!meeting) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('MeetingDetail', { meetingId: meeting.id })} style={styles.summary}>
        <Row isJustified wraps>
          <Typography variant="bodySmall" color="primaryText" isStrong>
            {t('meetings.home.nextMeeting')}
          </Typography>
          <MeetingBadge meeting={meeting} />
        </Row>
        <Typography variant="titleMedium" numberOfLines={2}>
          {meeting.title}
        </Typography>
        <IconText icon="time-outline">{formatInstant(meeting.startAt)}</IconText>
        <IconText icon="location-outline" numberOfLines={2}>
          {meeting.place}
        </IconText>
      </Touchable>
      <Row gap={spacing.lg}>
        <ResponseButtons key={meeting.id} meeting={meeting} isCompact />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingTop: spacing.lg },
  summary: { gap: spacing.xs },
});
