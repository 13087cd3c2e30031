import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Touchable, Typography } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import type { MealCounts } from '@/services/api/generated';
import { MEALS } from '@/utils/dining/menus';

export interface MealCountRowProps {
  label: string;
  counts: MealCounts;
  /** `collapsed` sums the departments that are not shown yet. */
  kind: 'department' | 'collapsed' | 'total';
  onPress: () => void;
}

export function MealCountRow({ label, counts, kind, onPress }: MealCountRowProps): ReactElement {
  const { t } = useTranslation();
  const countLabels = MEALS.map((meal) => `${t(`dining.meals.${meal}`)} ${counts[meal]}`);
  return (
    <Touchable
      accessibilityHint={[...countLabels, t('dining.counts.rowHint')].join(t('common.listSeparator'))}
      onPress={onPress}
    >
      <Row gap={0} style={styles.row}>
        <Row gap={spacing.xs} style={styles.labelCell}>
          <Typography color={kind === 'collapsed' ? 'primaryText' : 'textPrimary'} isStrong={kind === 'total'}>
            {label}
          </Typography>
          {kind === 'collapsed' && <Icon name="chevron-down" size={16} color="primaryText" />}
        </Row>
        {MEALS.map((meal) => (
          <Typography key={meal} isStrong={kind === 'total'} style={styles.countCell}>
            {counts[meal]}
          </Typography>
        ))}
      </Row>
    </Touchable>
  );
}

export function MealCountHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={0} style={styles.row}>
      <Typography variant="caption" color="textSecondary" style={styles.labelCell}>
        {t('dining.counts.department')}
      </Typography>
      {MEALS.map((meal) => (
        <Typography key={meal} variant="caption" color="textSecondary" style={styles.countCell}>
          {t(`dining.meals.${meal}`)}
        </Typography>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.minTouchTarget, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  labelCell: { flex: 1 },
  countCell: { minWidth: 48, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
