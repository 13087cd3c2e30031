import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, VirtualList } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDocumentDetail } from '@/hooks/documents/useDocumentQueries';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { DocumentDetail } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

import { DocumentFacts } from './DocumentFacts';
import { StepRow } from './StepRow';
import { TrailNotices } from './TrailNotices';
import { TrailRow } from './TrailRow';

export function RoutingTrail({ document }: { document: DocumentDetail }): ReactElement {
  const query = useDocumentDetail(document.id);
  const facts = <DocumentFacts document={document} />;
  return (
    <VirtualList
      items={document.steps}
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <StepRow document={document} step={item} />}
      header={
        <View style={styles.header}>
          <TrailNotices document={document} />
          <AuthorRow document={document} />
        </View>
      }
      footer={facts}
      emptyState={facts}
    />
  );
}

function AuthorRow({ document }: { document: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormatter();
  const isHandedOver = document.senderId !== document.authorId;
  return (
    <TrailRow
      isFirst
      marker={{ content: 'checkmark', tone: 'success' }}
      name={document.authorName}
      badge={<Badge label={t('documents.trail.sent')} />}
      time={formatInstant(document.createdAt)}
      details={joinDetails(
        document.authorDepartmentName,
        document.authorTitle,
        isHandedOver && t('documents.trail.handedOverTo', { name: document.senderName }),
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.lg },
});
