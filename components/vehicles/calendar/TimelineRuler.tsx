import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Typography } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { TimelineAxis } from '@/utils/vehicles/timeline';

const LABEL_WIDTH = 36;

/** Decorative: each block's label states its times. */
export function TimelineRuler({ axis, nowPercent }: { axis: TimelineAxis; nowPercent: number | null }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.ruler}>
      <Row gap={0} isJustified style={styles.labels}>
        {axis.labelledHours.map((hour) => (
          <Typography
            key={hour}
            variant="caption"
            color="textSecondary"
            isCentered
            allowFontScaling={false}
            style={[
              styles.label,
              hour === axis.startHour && styles.firstLabel,
              hour === axis.endHour && styles.lastLabel,
            ]}
          >
            {t('vehicles.calendar.hour', { hour })}
          </Typography>
        ))}
      </Row>
      <Row isJustified style={[styles.ticks, { borderColor: colors.border }]}>
        {axis.labelledHours.map((hour) => (
          <View key={hour} style={[styles.tick, { backgroundColor: colors.buttonBorder }]} />
        ))}
        {nowPercent !== null && (
          <View style={[styles.nowDot, { left: `${nowPercent}%`, backgroundColor: colors.error }]} />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { gap: spacing.xxs },
  // The negative margin centres the labels on their ticks. The outer two then move clear of the card's edges.
  labels: { marginHorizontal: -LABEL_WIDTH / 2 },
  label: { width: LABEL_WIDTH },
  firstLabel: { left: spacing.md },
  lastLabel: { right: spacing.md },
  ticks: { borderBottomWidth: 1 },
  tick: { width: 1, height: 8 },
  nowDot: { position: 'absolute', bottom: -4, width: 8, height: 8, marginLeft: -4, borderRadius: radii.full },
});
