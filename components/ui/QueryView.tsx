import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { getErrorMessage, isAccessDenied, isTransientError } from '@/services/api/errors';

import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonShape } from './Skeleton';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; isPaused: boolean; refetch: () => unknown };
  skeleton?: SkeletonShape;
  children: (data: Data) => ReactNode;
}

/** Render a query's loading, offline and error states, or its data. A transient failure keeps the data on screen. */
export function QueryView<Data>({
  query: { data, error, isPaused, refetch },
  skeleton,
  children,
}: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  useRefetchOnFocus(refetch);

  if (data !== undefined && (!error || isTransientError(error))) {
    return <>{children(data)}</>;
  }
  if (isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        iconColor="warning"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (isAccessDenied(error)) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        iconColor="textSecondary"
        title={t('common.unavailable')}
        message={getErrorMessage(error)}
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        iconColor="error"
        title={t('common.loadFailed')}
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), icon: 'refresh', variant: 'primary', onPress: refetch }}
      />
    );
  }
  return <Skeleton shape={skeleton} />;
}
