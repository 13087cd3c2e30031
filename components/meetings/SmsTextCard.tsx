import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconText, MessageBubble, Row, TextButton, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { SmsPreview } from '@/services/api/generated';

export function SmsTextCard({ preview, onEdit }: { preview: SmsPreview; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row isJustified>
        <Typography variant="bodyStrong">{t('meetings.preview.smsHeading')}</Typography>
        <TextButton icon="create-outline" label={t('meetings.preview.editBody')} onPress={onEdit} />
      </Row>
      <MessageBubble text={preview.smsText} style={styles.bubble} />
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
  bubble: { marginRight: spacing.xl, marginBottom: spacing.sm },
});
