import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { getWeekDates, shiftIsoDate, toIsoDate } from '@/utils/dates';

import { PeriodStepper } from './PeriodStepper';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface WeekStripProps {
  /** The selected day as `yyyy-MM-dd`. The strip shows its week. */
  value: string;
  /** Days that get a dot. */
  markedDates?: string[];
  onChange: (date: string) => void;
}

export function WeekStrip({ value, markedDates = [], onChange }: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDayWithWeekday, formatMonth, formatPattern, formatWeekday } = useDateFormatter();
  const today = toIsoDate(useNow());
  return (
    <View style={styles.container}>
      <PeriodStepper
        unit="week"
        label={formatMonth(value)}
        onStep={(direction) => onChange(shiftIsoDate(value, direction * 7))}
      />
      <View role="tablist" style={styles.week}>
        {getWeekDates(value).map((date) => {
          const isSelected = date === value;
          const dotColor = isSelected ? colors.onPrimary : colors.primaryText;
          return (
            <Touchable
              key={date}
              role="tab"
              aria-selected={isSelected}
              accessibilityHint={formatDayWithWeekday(date)}
              onPress={() => onChange(date)}
              style={[styles.day, isSelected && { backgroundColor: colors.primary }]}
            >
              <Typography
                variant="caption"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {date === today ? t('dates.today') : formatWeekday(date)}
              </Typography>
              <Typography variant="titleMedium" color={isSelected ? 'onPrimary' : 'textPrimary'}>
                {formatPattern(date, 'd')}
              </Typography>
              <View style={[styles.dot, markedDates.includes(date) && { backgroundColor: dotColor }]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -10, marginTop: -spacing.md, marginBottom: -spacing.xs },
  week: { flexDirection: 'row', justifyContent: 'space-around' },
  day: {
    flex: 1,
    maxWidth: 46,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  dot: { width: 5, height: 5, borderRadius: radii.full },
});
