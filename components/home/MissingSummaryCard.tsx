import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Icon, ListCard, ListRow } from '@/components/ui';

interface MissingSummaryCardProps {
  query: { isPaused: boolean; isFetching: boolean; refetch: () => unknown };
}

/** Says why Home has no figures: the phone is offline, or the request failed. */
export function MissingSummaryCard({ query }: MissingSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      {query.isPaused ? (
        <ListRow
          leading={<Icon name="cloud-offline-outline" color="warning" />}
          title={t('common.offlineTitle')}
          isTitleStrong
          subtitle={t('home.offlineMessage')}
        />
      ) : (
        <ListRow
          leading={<Icon name="alert-circle-outline" color="error" />}
          title={t('common.loadFailed')}
          isTitleStrong
          subtitle={t('home.loadFailedMessage')}
          actions={
            <Button
              variant="tonal"
              isCompact
              label={t('common.retry')}
              isLoading={query.isFetching}
              onPress={query.refetch}
            />
          }
        />
      )}
    </ListCard>
  );
}
