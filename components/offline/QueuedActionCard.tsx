import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, ErrorText, IconText, Row, TextButton, Typography, WaitingBadge } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useUploadProgress } from '@/hooks/offline/useActionQueue';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServices } from '@/hooks/useServices';
import { getFailureMessage } from '@/services/api/errors';
import { requestConfirmation } from '@/services/feedback';
import type { QueuedAction } from '@/services/offline/actionQueue';

import { RecoveryButton } from './RecoveryButton';

export function QueuedActionCard({ action }: { action: QueuedAction }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormatter();
  const { actionQueue } = useServices();

  async function discardAction(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('offline.queue.discardTitle'),
      message: t('offline.queue.discardMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await actionQueue.removeActions([action.id]);
    }
  }

  return (
    <Card style={styles.card}>
      <Row isJustified>
        <Typography variant="bodySmall" color="primaryText" isStrong>
          {t(`actionNames.${action.type}`)}
        </Typography>
        <ActionStateBadge action={action} />
      </Row>
      <Typography variant="bodyStrong" numberOfLines={3}>
        {action.subject}
      </Typography>
      {action.attachment && (
        <IconText icon="attach-outline" numberOfLines={1}>
          {action.attachment.name}
        </IconText>
      )}
      <ErrorText message={action.failure && getFailureMessage(action.failure)} />
      <Row wraps style={styles.footer}>
        <IconText icon="time-outline">{formatInstant(action.createdAt)}</IconText>
        <Row gap={spacing.xl} style={styles.buttons}>
          {action.failure && <RecoveryButton action={action} failure={action.failure} />}
          <TextButton label={t('common.delete')} onPress={discardAction} />
        </Row>
      </Row>
    </Card>
  );
}

function ActionStateBadge({ action }: { action: QueuedAction }): ReactElement {
  const { t } = useTranslation();
  const uploadProgress = useUploadProgress(action.id);
  if (action.failure) {
    return <Badge label={t('offline.queue.rejected')} tone="error" />;
  }
  if (uploadProgress !== null) {
    return <Badge label={t('offline.queue.uploading', { percent: Math.round(uploadProgress * 100) })} tone="primary" />;
  }
  return <WaitingBadge />;
}

const styles = StyleSheet.create({
  // The buttons' touch targets provide the rest of the bottom padding.
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  footer: { rowGap: 0 },
  buttons: { marginLeft: 'auto' },
});
