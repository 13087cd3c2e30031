import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, ProgressBar, Row, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { MeetingTally } from '@/services/api/generated';
import { listInvitations } from '@/utils/meetings/tally';
import { joinDetails } from '@/utils/text';

export function TallySummaryCard({ tally }: { tally: MeetingTally }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormatter();
  const { meeting } = tally;
  const segments = [
    { status: 'confirmed', value: tally.confirmed.length, color: 'success' },
    { status: 'declined', value: tally.declined.length, color: 'controlBorder' },
    {
      status: 'unconfirmed',
      value: tally.unconfirmedLeaders.length + tally.unconfirmedStaff.length,
      color: 'chartPending',
    },
  ] as const;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Typography variant="titleMedium" numberOfLines={2}>
          {meeting.title}
        </Typography>
        <Typography variant="bodySmall" color="textSecondary">
          {joinDetails(formatInstant(meeting.startAt), meeting.place)}
        </Typography>
      </View>
      <ProgressBar segments={[...segments]} />
      <Row isJustified wraps>
        {segments.map(({ status, value, color }) => (
          <Row key={status} gap={spacing.sm}>
            <Icon name="ellipse" size={10} color={color} />
            <Typography variant="bodySmall" color="textSecondary">
              {t(`meetings.tally.counts.${status}`)} <Typography variant="titleMedium">{value}</Typography>
            </Typography>
          </Row>
        ))}
        <Typography variant="bodySmall" color="textSecondary">
          {t('meetings.tally.total', { count: listInvitations(tally).length })}
        </Typography>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.lg },
  heading: { gap: spacing.xxs, marginBottom: spacing.xs },
});
