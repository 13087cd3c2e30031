import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, ProgressBar, Row, Typography } from '@/components/ui';
import { spacing, type ColorToken } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { MeetingTally } from '@/services/api/generated';
import { listInvitations } from '@/utils/meetings/tally';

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
        <Row wraps style={styles.schedule}>
          <Typography variant="bodySmall" color="textSecondary">
            {formatInstant(meeting.startAt)}
          </Typography>
          <Typography variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {meeting.place}
          </Typography>
        </Row>
      </View>
      <Row gap={spacing.lg}>
        <View style={styles.bar}>
          <ProgressBar segments={[...segments]} />
        </View>
        <Typography variant="bodySmall" color="textSecondary">
          {t('meetings.tally.total', { count: listInvitations(tally).length })}
        </Typography>
      </Row>
      <Row isJustified wraps>
        {segments.map(({ status, value, color }) => (
          <LegendItem key={status} label={t(`meetings.tally.counts.${status}`)} count={value} color={color} />
        ))}
      </Row>
    </Card>
  );
}

function LegendItem({ label, count, color }: { label: string; count: number; color: ColorToken }): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  const labelText = (
    <Typography variant="bodySmall" color="textSecondary">
      {label}
    </Typography>
  );
  return (
    <View accessible>
      <Row gap={spacing.xs}>
        <Icon name="ellipse" size={10} color={color} />
        {!isNarrowScreen && labelText}
        <Typography variant="titleMedium">{count}</Typography>
      </Row>
      {isNarrowScreen && labelText}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.lg },
  heading: { gap: spacing.xxs },
  schedule: { rowGap: 0 },
  bar: { flex: 1 },
});
