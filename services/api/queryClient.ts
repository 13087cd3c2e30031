import { focusManager, MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { isTransientError, parseFailure } from '@/services/api/errors';
import type { NetworkMonitor } from '@/services/device/types';
import { showError } from '@/services/feedback';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** The screen shows the error itself, so no toast is shown. */
      showsErrorInline?: boolean;
      /** The mutation changes nothing on the server, so no query is refetched. */
      isReadOnly?: boolean;
    };
  }
}

export function createQueryClient(network: NetworkMonitor): QueryClient {
  onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });

  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, retry: (failureCount, error) => failureCount < 1 && isTransientError(error) },
      // The default mode would pause a mutation offline and send it later. Only the action queue does that.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.showsErrorInline) {
          showError(error);
        }
      },
      // A rejection also refetches, because it usually means that the screen's data is outdated.
      onSettled(_data, _error, _variables, _context, mutation) {
        if (!mutation.meta?.isReadOnly) {
          void queryClient.invalidateQueries();
        }
      },
    }),
  });
  return queryClient;
}

/** Invalidate every query and refetch those of mounted screens. Resolves to whether each request got a response. */
export async function refetchActiveQueries(queryClient: QueryClient): Promise<boolean> {
  await queryClient.invalidateQueries();
  return queryClient
    .getQueryCache()
    .findAll({ type: 'active' })
    .every(({ state }) => state.fetchStatus !== 'paused' && parseFailure(state.error).code !== 'connection_needed');
}
