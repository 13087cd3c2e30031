import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Row, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { MonthlySmsUsage } from '@/services/api/generated';
import { formatChartCost } from '@/utils/sms/chartCost';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 2;

interface CostChartProps {
  history: MonthlySmsUsage[];
  selectedMonth: string;
}

export function CostChart({ history, selectedMonth }: CostChartProps): ReactElement {
  const { t } = useTranslation();
  const maxCost = Math.max(...history.map((usage) => Number(usage.cost)));
  return (
    <Card style={styles.card}>
      <Row isJustified>
        <Typography role="heading" variant="bodyStrong">
          {t('sms.usage.chartTitle', { monthCount: history.length })}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {t('sms.usage.chartUnit')}
        </Typography>
      </Row>
      <View style={styles.columns}>
        {history.map((usage) => (
          <CostColumn key={usage.month} usage={usage} maxCost={maxCost} isSelected={usage.month === selectedMonth} />
        ))}
      </View>
    </Card>
  );
}

interface CostColumnProps {
  usage: MonthlySmsUsage;
  maxCost: number;
  isSelected: boolean;
}

function CostColumn({ usage, maxCost, isSelected }: CostColumnProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMonth, formatPattern } = useDateFormatter();
  const cost = Number(usage.cost);
  const height = cost > 0 ? Math.max(MIN_BAR_HEIGHT, (cost / maxCost) * MAX_BAR_HEIGHT) : 0;
  const labelProps = {
    variant: 'caption',
    color: isSelected ? 'primaryText' : 'textSecondary',
    isStrong: isSelected,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatMonth(usage.month)} ${t('sms.amount', { amount: usage.cost })}`}
      style={styles.column}
    >
      <Typography {...labelProps}>{formatChartCost(cost, maxCost)}</Typography>
      <View style={[styles.bar, { height, backgroundColor: isSelected ? colors.primary : colors.chartMuted }]} />
      <View style={[styles.axis, { backgroundColor: colors.border }]} />
      <Typography {...labelProps}>{formatPattern(usage.month, 'MMM')}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.lg },
  // The minimum fits the tallest bar and its labels, so that months without any cost do not shrink the card.
  columns: { flexDirection: 'row', alignItems: 'flex-end', minHeight: MAX_BAR_HEIGHT + 43 },
  column: { flex: 1, alignItems: 'center' },
  bar: { width: 26, marginTop: spacing.xxs, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  axis: { alignSelf: 'stretch', height: 1, marginBottom: spacing.xs },
});
