import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DocumentStatusBadge, UrgencyBadge } from '@/components/documents/DocumentBadges';
import { DueDate } from '@/components/documents/DueDate';
import { Card, IconText, Row, Touchable, Typography, WaitingBadge } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useIsReadWaiting } from '@/hooks/documents/useQueuedDocumentActions';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useNow } from '@/hooks/useNow';
import type { DocumentResponse, InboxTab } from '@/services/api/generated';
import { getDayOffset } from '@/utils/dates';
import { isTaskTab } from '@/utils/documents/inbox';
import { joinDetails } from '@/utils/text';

interface DocumentCardProps {
  document: DocumentResponse;
  tab: InboxTab;
}

export function DocumentCard({ document, tab }: DocumentCardProps): ReactElement {
  const navigation = useNavigation();
  const { formatClockTime, formatDay } = useDateFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const now = useNow();
  const isReadWaiting = useIsReadWaiting(document.id);
  const { id, state, createdAt, referenceNumber } = document;

  function openDocument(): void {
    if (state === 'draft') {
      navigation.navigate('DocumentForm', { sourceId: id });
    } else {
      navigation.navigate('DocumentDetail', { documentId: id });
    }
  }

  return (
    <Touchable onPress={openDocument}>
      <Card style={styles.card}>
        <Typography variant="titleMedium" numberOfLines={3}>
          {document.title}
        </Typography>
        <Row>
          {isNarrowScreen && <UrgencyBadge urgency={document.urgency} />}
          <Typography variant="bodySmall" color="textSecondary" numberOfLines={1}>
            {joinDetails(document.authorName, document.authorDepartmentName)}
          </Typography>
          <Typography variant="bodySmall" color="textSecondary" style={styles.time}>
            {getDayOffset(createdAt, now) === 0 ? formatClockTime(createdAt) : formatDay(createdAt)}
          </Typography>
        </Row>
        {referenceNumber !== '' && (
          <Typography variant="caption" color="textSecondary" numberOfLines={1}>
            {referenceNumber}
          </Typography>
        )}
        <Row isJustified wraps style={styles.status}>
          <Row style={styles.deadline}>
            {!isNarrowScreen && <UrgencyBadge urgency={document.urgency} />}
            <DueDateOrMode document={document} tab={tab} />
          </Row>
          {isReadWaiting ? <WaitingBadge /> : <DocumentStatusBadge document={document} />}
        </Row>
      </Card>
    </Touchable>
  );
}

function DueDateOrMode({ document: { dueAt, state, mode }, tab }: DocumentCardProps): ReactElement {
  const { t } = useTranslation();
  if (dueAt && (state === 'routing' || isTaskTab(tab))) {
    return <DueDate dueAt={dueAt} />;
  }
  return <IconText icon={mode === 'sign' ? 'create-outline' : 'eye-outline'}>{t(`documents.modes.${mode}`)}</IconText>;
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: 14 },
  time: { flexShrink: 0, marginLeft: 'auto' },
  status: { marginTop: spacing.sm },
  deadline: { flexShrink: 1 },
});
