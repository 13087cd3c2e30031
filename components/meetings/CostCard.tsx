import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Row, StatRow, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { SmsPreview } from '@/services/api/generated';

const STAT_FIELDS = ['characterCount', 'segmentCount', 'recipientCount'] as const;

export function CostCard({ preview }: { preview: SmsPreview }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <StatRow
        stats={STAT_FIELDS.map((field) => ({
          value: preview[field],
          unit: t(`meetings.preview.stats.${field}.unit`),
          label: t(`meetings.preview.stats.${field}.label`),
        }))}
      />
      <Divider />
      <Row isJustified>
        <View style={styles.formula}>
          <Typography variant="bodyStrong">{t('meetings.preview.estimatedCost')}</Typography>
          <Typography variant="bodySmall" color="textSecondary">
            {t('meetings.preview.costFormula', preview)}
          </Typography>
        </View>
        <Typography variant="display" color="primaryText">{`¥${preview.estimatedCost}`}</Typography>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  formula: { flex: 1 },
});
