import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconText, Row, Touchable, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { MeetingListItem } from '@/services/api/generated';

const TIME_COLUMN_WIDTH = 52;

/** The divider inset that aligns with a `MeetingRow`'s title. */
export const MEETING_ROW_INSET = spacing.xl + TIME_COLUMN_WIDTH + spacing.lg;

interface MeetingRowProps {
  meeting: MeetingListItem;
  badge: ReactElement;
  onPress: () => void;
}

export function MeetingRow({ meeting, badge, onPress }: MeetingRowProps): ReactElement {
  const { formatClockTime } = useDateFormatter();
  const isCancelled = meeting.state === 'cancelled';
  const color = isCancelled ? 'textSecondary' : 'textPrimary';
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Typography variant="bodyStrong" color={color} style={styles.time}>
        {formatClockTime(meeting.startAt)}
      </Typography>
      <View style={styles.details}>
        <Typography variant="bodyStrong" color={color} numberOfLines={2} style={isCancelled && styles.cancelled}>
          {meeting.title}
        </Typography>
        <Row wraps gap={spacing.xs}>
          <IconText icon="location-outline" numberOfLines={2}>
            {meeting.place}
          </IconText>
          <View style={styles.badge}>{badge}</View>
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 80, flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: 15 },
  time: { minWidth: TIME_COLUMN_WIDTH, flexShrink: 0, fontVariant: ['tabular-nums'] },
  details: { flex: 1, gap: spacing.xs },
  badge: { marginLeft: 'auto' },
  cancelled: { textDecorationLine: 'line-through' },
});
