import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, QueryView, Typography, VirtualList } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useInbox } from '@/hooks/documents/useDocumentQueries';
import { useWaitingActions } from '@/hooks/offline/useActionQueue';
import type { DocumentResponse, InboxTab } from '@/services/api/generated';
import { isTaskTab } from '@/utils/documents/inbox';

import { DocumentCard } from './DocumentCard';
import { WaitingDocumentCard } from './WaitingDocumentCard';

interface InboxListProps {
  tab: InboxTab;
  search: string;
  onSelectTab: (tab: InboxTab) => void;
}

export function InboxList(props: InboxListProps): ReactElement {
  const { tab, search } = props;
  const query = useInbox(tab, { search });
  const sendActions = useWaitingActions('sendDocument');
  const waitingActions = tab === 'sent' && !search ? sendActions : [];

  function renderList(documents: DocumentResponse[]): ReactElement {
    const otherDocuments = documents.filter(({ id }) => !waitingActions.some(({ payload }) => payload.id === id));
    return (
      <VirtualList
        hasGaps
        items={[...waitingActions, ...otherDocuments]}
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          'payload' in item ? <WaitingDocumentCard action={item} /> : <DocumentCard document={item} tab={tab} />
        }
        footer={isTaskTab(tab) ? <TaskCount count={documents.length} /> : undefined}
        emptyState={<EmptyInbox {...props} />}
      />
    );
  }

  if (!query.data && waitingActions.length > 0) {
    return renderList([]);
  }
  return <QueryView query={query}>{renderList}</QueryView>;
}

function TaskCount({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Typography variant="caption" color="textSecondary" isCentered style={styles.footer}>
      {t('documents.inbox.taskCount', { count })}
    </Typography>
  );
}

function EmptyInbox({ tab, search, onSelectTab }: InboxListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (search) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('documents.inbox.noMatchTitle')}
        message={t('documents.inbox.noMatchMessage')}
      />
    );
  }
  const viewDone = { label: t('documents.inbox.viewDone'), onPress: () => onSelectTab('done') };
  const createRouting = { label: t('documents.inbox.create'), onPress: () => navigation.navigate('DocumentForm') };
  return (
    <EmptyState
      icon="file-tray-outline"
      title={t(`documents.inbox.emptyTitle.${tab}`)}
      message={t(`documents.inbox.emptyMessage.${tab}`)}
      action={{ toRead: viewDone, toSign: viewDone, sent: createRouting, done: undefined }[tab]}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.xl },
});
