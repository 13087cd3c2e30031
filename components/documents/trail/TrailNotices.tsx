import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Card, ProgressBar, Row, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useWaitingReaderIds } from '@/hooks/documents/useQueuedDocumentActions';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { DocumentDetail } from '@/services/api/generated';

/** What the reader should know before the steps. */
export function TrailNotices({ document }: { document: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormatter();
  const waitingReaderCount = useWaitingReaderIds(document).length;
  const { state, remindedAt } = document;
  return (
    <>
      {document.allowedActions.includes('reassign') && <Banner text={t('documents.reassign.notice')} />}
      {waitingReaderCount > 0 && (
        <Banner icon="cloud-upload-outline" text={t('documents.forward.waiting', { count: waitingReaderCount })} />
      )}
      {state === 'routing' && remindedAt && (
        <Banner
          tone="primary"
          icon="notifications-outline"
          text={t('documents.remind.notice', { time: formatInstant(remindedAt) })}
        />
      )}
      {state === 'routing' && document.mode === 'read' && <ReadProgress document={document} />}
    </>
  );
}

function ReadProgress({ document }: { document: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const readCount = document.completedStepCount;
  const unreadCount = document.stepCount - readCount;
  return (
    <Card style={styles.progress}>
      <Row isJustified>
        <Typography variant="bodySmall" color="success" isStrong>
          {t('documents.trail.readCount', { count: readCount })}
        </Typography>
        <Typography variant="bodySmall" color="textSecondary" isStrong>
          {t('documents.trail.unreadCount', { count: unreadCount })}
        </Typography>
      </Row>
      <ProgressBar
        segments={[
          { value: readCount, color: 'success' },
          { value: unreadCount, color: 'border' },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md },
});
