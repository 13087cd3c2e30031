import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { getErrorMessage, isAccessDenied, isTransientError } from '@/services/api/errors';

import { EmptyState, type EmptyStateProps } from './EmptyState';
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
      <ScrollableEmptyState
        icon="cloud-offline-outline"
        iconColor="warning"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (isAccessDenied(error)) {
    return (
      <ScrollableEmptyState
        icon="lock-closed-outline"
        iconColor="textSecondary"
        title={t('common.unavailable')}
        message={getErrorMessage(error)}
      />
    );
  }
  if (error) {
    return (
      <ScrollableEmptyState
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

/** Large system text can make the message taller than the screen. */
function ScrollableEmptyState(props: EmptyStateProps): ReactElement {
  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
