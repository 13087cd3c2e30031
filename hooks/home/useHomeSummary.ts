import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useOverlaidActions } from '@/hooks/offline/useActionQueue';
import type { HomeResponse } from '@/services/api/generated';
import { getHomeOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { overlayHomeSummary } from '@/services/home/waitingOverlay';

/** Return the figures of Home and of the tab badges, with the waiting actions applied. */
export function useHomeSummary(): UseQueryResult<HomeResponse> {
  const queryClient = useQueryClient();
  const queue = useOverlaidActions();
  return useQuery({
    ...getHomeOptions(),
    refetchInterval: 60_000,
    select: useCallback(
      (summary: HomeResponse) => overlayHomeSummary(summary, { queue, queryClient }),
      [queue, queryClient],
    ),
  });
}
