import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentStatusBadge, UrgencyBadge } from '@/components/documents/DocumentBadges';
import { Row, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDueLabel } from '@/hooks/documents/useDueLabel';
import type { DocumentDetail } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

export function DocumentHeading({ document }: { document: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const isRouting = document.state === 'routing';
  const dueLabel = useDueLabel(isRouting ? document.dueAt : null);
  return (
    <View style={styles.heading}>
      <Typography role="heading" variant="titleMedium" numberOfLines={2}>
        {document.title}
      </Typography>
      <Row>
        <UrgencyBadge urgency={document.urgency} />
        {(!isRouting || document.needsReassignment) && <DocumentStatusBadge document={document} />}
        <Typography variant="bodySmall" color={dueLabel?.isOverdue ? 'error' : 'textSecondary'} numberOfLines={2}>
          {joinDetails(t('documents.detail.sentBy', { name: document.authorName }), dueLabel?.text)}
        </Typography>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
