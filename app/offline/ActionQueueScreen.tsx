import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueuedActionCard } from '@/components/offline/QueuedActionCard';
import { Banner, EmptyState, Screen, VirtualList } from '@/components/ui';
import { useQueuedActions } from '@/hooks/offline/useActionQueue';
import { useIsOnline } from '@/hooks/useIsOnline';

export function ActionQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const actions = useQueuedActions();
  const isOnline = useIsOnline();
  const hasWaitingActions = actions.some(({ failure }) => !failure);
  return (
    <Screen title={t('offline.queue.title')}>
      {!isOnline && hasWaitingActions && (
        <Banner isFullWidth icon="cloud-offline-outline" text={t('offline.queue.offlineHint')} />
      )}
      <VirtualList
        hasGaps
        items={actions}
        keyExtractor={(action) => action.id}
        renderItem={({ item }) => <QueuedActionCard action={item} />}
        emptyState={
          <EmptyState
            icon="cloud-done-outline"
            iconColor="success"
            title={t('offline.queue.emptyTitle')}
            message={t('offline.queue.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
