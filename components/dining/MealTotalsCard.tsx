import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Divider, Row, StatRow, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { ListedMenu } from '@/hooks/dining/useMenus';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { MealCounts } from '@/services/api/generated';
import { MEALS } from '@/utils/dining/menus';

interface MealTotalsCardProps {
  date: string;
  totals: MealCounts;
  /** The menus of `date`. */
  menus: ListedMenu[];
}

export function MealTotalsCard({ date, totals, menus }: MealTotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const badge = menus.every((menu) => menu.isLocked) ? (
    <Badge icon="lock-closed-outline" label={t('dining.counts.closed')} />
  ) : (
    <Badge icon="time-outline" tone="warning" label={t('dining.counts.open')} />
  );
  return (
    <Card style={styles.card}>
      <Row isJustified>
        <Typography role="heading" variant="bodyStrong">
          {t('dining.counts.totalsTitle', { day: formatDay(date) })}
        </Typography>
        {menus.length > 0 && badge}
      </Row>
      <Divider />
      <StatRow
        stats={MEALS.map((meal) => ({
          label: t(`dining.meals.${meal}`),
          value: totals[meal],
          color: totals[meal] > 0 ? 'primaryText' : 'textSecondary',
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, marginTop: spacing.lg, paddingVertical: spacing.lg },
});
