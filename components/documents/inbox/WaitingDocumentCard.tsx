import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { UploadProgress } from '@/components/documents/UploadProgress';
import { Card, Row, Typography, WaitingBadge } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useUploadProgress } from '@/hooks/offline/useActionQueue';
import type { QueuedAction } from '@/services/offline/actionQueue';

export function WaitingDocumentCard({ action }: { action: QueuedAction<'sendDocument'> }): ReactElement {
  const { t } = useTranslation();
  const uploadProgress = useUploadProgress(action.id);
  return (
    <Card style={styles.card}>
      <Typography variant="titleMedium" numberOfLines={3}>
        {action.payload.title}
      </Typography>
      {uploadProgress === null ? (
        <Row isJustified>
          <Typography variant="bodySmall" color="textSecondary">
            {t('documents.inbox.sendsWhenOnline')}
          </Typography>
          <WaitingBadge />
        </Row>
      ) : (
        <UploadProgress fraction={uploadProgress} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
