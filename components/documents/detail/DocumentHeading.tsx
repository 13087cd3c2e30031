import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentStatusBadge, UrgencyBadge } from '@/components/documents/DocumentBadges';
import { DueDate } from '@/components/documents/DueDate';
import { Row, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { DocumentDetail } from '@/services/api/generated';
import { truncateMiddle } from '@/utils/documents/truncation';

// The heading does not scroll, so it stays short. The trail shows the full name.
const MAX_NAME_LENGTH = 10;

export function DocumentHeading({ document }: { document: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const isRouting = document.state === 'routing';
  return (
    <View style={styles.heading}>
      <Typography role="heading" variant="titleMedium" numberOfLines={2}>
        {document.title}
      </Typography>
      <Row wraps style={styles.details}>
        <UrgencyBadge urgency={document.urgency} />
        {(!isRouting || document.needsReassignment) && <DocumentStatusBadge document={document} />}
        <Typography variant="bodySmall" color="textSecondary">
          {t('documents.detail.sentBy', { name: truncateMiddle(document.authorName, MAX_NAME_LENGTH) })}
        </Typography>
        {isRouting && document.dueAt && <DueDate dueAt={document.dueAt} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  details: { rowGap: spacing.xxs },
});
