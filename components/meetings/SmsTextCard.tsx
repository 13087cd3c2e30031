import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconText, Row, TextButton, Typography } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { SmsPreview } from '@/services/api/generated';

export function SmsTextCard({ preview, onEdit }: { preview: SmsPreview; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <Row isJustified>
        <Typography variant="bodyStrong">{t('meetings.preview.smsHeading')}</Typography>
        <TextButton icon="create-outline" label={t('meetings.preview.editBody')} onPress={onEdit} />
      </Row>
      <View style={[styles.bubble, { backgroundColor: colors.primaryContainer }]}>
        <Typography selectable style={styles.smsText}>
          {preview.smsText}
        </Typography>
      </View>
      <Typography variant="caption" color="textSecondary">
        {t('meetings.preview.segmentRule')}
      </Typography>
      {preview.excessCharacterCount !== null && (
        <IconText icon="bulb-outline" variant="caption" color="warning">
          {t('meetings.preview.savingHint', { count: preview.excessCharacterCount })}
        </IconText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  bubble: {
    marginRight: spacing.xl,
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderBottomLeftRadius: spacing.xs,
  },
  smsText: { lineHeight: 26 },
});
