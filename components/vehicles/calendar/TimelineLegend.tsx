import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Row, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useTheme } from '@/hooks/useTheme';

import { BLOCK_COLORS } from './blockColors';

const BLOCK_VARIANTS = ['selected', 'approved', 'completed'] as const;

/** `now` is null while the current time is outside the timeline. */
export function TimelineLegend({ now }: { now: number | null }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatClockTime } = useDateFormatter();
  return (
    <Row aria-hidden wraps gap={spacing.lg} style={styles.legend}>
      {BLOCK_VARIANTS.map((variant) => {
        const { fill, border } = BLOCK_COLORS[variant];
        return (
          <LegendItem
            key={variant}
            label={t(`vehicles.calendar.legend.${variant}`)}
            markerStyle={[styles.swatch, { backgroundColor: colors[fill], borderColor: colors[border] }]}
          />
        );
      })}
      {now !== null && (
        <LegendItem
          label={t('vehicles.calendar.legend.now', { time: formatClockTime(now) })}
          markerStyle={[styles.nowLine, { backgroundColor: colors.error }]}
        />
      )}
    </Row>
  );
}

function LegendItem({ label, markerStyle }: { label: string; markerStyle: ViewProps['style'] }): ReactElement {
  return (
    <Row gap={spacing.xs}>
      <View style={markerStyle} />
      <Typography variant="caption" color="textSecondary">
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: spacing.xs },
  swatch: { width: 12, height: 12, borderWidth: 1, borderRadius: 3 },
  nowLine: { width: 2, height: 12 },
});
