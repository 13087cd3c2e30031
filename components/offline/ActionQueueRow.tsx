import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '@/components/ui';
import { useQueuedActions, useRejectedActionCount } from '@/hooks/offline/useActionQueue';

export function ActionQueueRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useQueuedActions();
  const rejectedCount = useRejectedActionCount();
  const rowProps = {
    icon: 'cloud-upload-outline',
    title: t('offline.queue.title'),
    onPress: () => navigation.navigate('ActionQueue'),
  } as const;

  if (actions.length === 0) {
    return <ListRow {...rowProps} value={t('offline.queue.synced')} />;
  }
  const hasRejections = rejectedCount > 0;
  return (
    <ListRow
      {...rowProps}
      subtitle={
        hasRejections ? t('offline.queue.rejectedCount', { count: rejectedCount }) : t('offline.queue.sentWhenOnline')
      }
      subtitleColor={hasRejections ? 'error' : 'textSecondary'}
      trailing={
        <Badge
          label={t('offline.queue.actionCount', { count: actions.length })}
          tone={hasRejections ? 'error' : 'warning'}
        />
      }
    />
  );
}
