import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, StepMarker, Typography } from '@/components/ui';
import { radii, spacing, type ColorToken } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useTheme } from '@/hooks/useTheme';

interface TrailRowProps {
  marker: ComponentProps<typeof StepMarker>;
  name: string;
  badge: ReactElement;
  details: string;
  time?: string;
  timeColor?: ColorToken;
  isFirst?: boolean;
  isLast?: boolean;
  children?: ReactNode;
}

/** One entry of the timeline. Consecutive entries look like one card. */
export function TrailRow({
  marker,
  name,
  badge,
  details,
  time,
  timeColor = 'textSecondary',
  isFirst,
  isLast,
  children,
}: TrailRowProps): ReactElement {
  const { colors } = useTheme();
  const isNarrowScreen = useIsNarrowScreen();
  const lineColor = marker.tone === 'success' ? colors.success : colors.buttonBorder;
  const timeLabel = time !== undefined && (
    <Typography variant="caption" color={timeColor}>
      {time}
    </Typography>
  );
  return (
    <View
      role="group"
      aria-label={name}
      style={[styles.row, { backgroundColor: colors.surface }, isFirst && styles.first, isLast && styles.last]}
    >
      <View style={styles.timeline}>
        <StepMarker {...marker} />
        {!isLast && <View style={[styles.line, { backgroundColor: lineColor }]} />}
      </View>
      <View style={styles.content}>
        <Row isJustified wraps gap={spacing.xs} style={styles.summary}>
          <Row wraps style={styles.person}>
            <Typography variant="bodyStrong">{name}</Typography>
            {badge}
          </Row>
          {!isNarrowScreen && timeLabel}
        </Row>
        {details !== '' && (
          <Typography variant="caption" color="textSecondary">
            {details}
          </Typography>
        )}
        {isNarrowScreen && timeLabel}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.xl },
  first: { paddingTop: spacing.xl, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  timeline: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: spacing.xxs },
  content: { flex: 1, paddingBottom: spacing.xl },
  summary: { minHeight: 26 },
  person: { flexShrink: 1, rowGap: spacing.xs },
});
