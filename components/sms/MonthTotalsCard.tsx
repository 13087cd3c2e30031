import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, PeriodStepper, StatRow } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { MonthlySmsUsage } from '@/services/api/generated';

interface MonthTotalsCardProps {
  month: string;
  usage?: MonthlySmsUsage;
  hasNext: boolean;
  onStep: (direction: -1 | 1) => void;
}

export function MonthTotalsCard({ month, usage, hasNext, onStep }: MonthTotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormatter();
  return (
    <Card style={styles.card}>
      <PeriodStepper unit="month" label={formatMonth(month)} hasNext={hasNext} onStep={onStep} />
      {usage && (
        <View style={styles.totals}>
          <Divider />
          <StatRow
            stats={[
              { label: t('sms.usage.messages'), value: usage.messageCount },
              { label: t('sms.usage.segments'), value: usage.segmentCount },
              { label: t('sms.usage.cost'), value: usage.cost, color: 'primaryText' },
            ]}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: 0 },
  totals: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
