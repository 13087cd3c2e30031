import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/hooks/useTheme';
import { showError, showInfo } from '@/services/feedback';

export type Refetch = () => Promise<{ error: unknown }>;

/** Pull to refresh. The spinner shows only for the user's gesture, not for background refetches. */
export function useRefreshControl(refetch: Refetch | undefined): ReactElement<RefreshControlProps> | undefined {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    if (!isOnline) {
      showInfo(t('errors.connection_needed'));
      return;
    }
    setIsRefreshing(true);
    const pendingResult = refetch?.();
    // Tab counts, the unread count and the user's roles come from other queries.
    void queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
    const result = await pendingResult;
    setIsRefreshing(false);
    if (result?.error) {
      showError(result.error);
    }
  }

  return (
    refetch && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={refreshData}
        colors={[colors.primary]}
        tintColor={colors.textSecondary}
      />
    )
  );
}
