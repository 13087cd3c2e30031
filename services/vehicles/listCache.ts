import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { VehicleRequestPage, VehicleRequestResponse } from '@/services/api/generated';
import { listVehicleRequestsInfiniteQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';

/** Return the request from the newest cached list that contains it and was fetched after `fetchedAfterMs`. */
export function findListedRequest(
  queryClient: QueryClient,
  requestId: string,
  fetchedAfterMs: number,
): VehicleRequestResponse | undefined {
  return queryClient
    .getQueriesData<InfiniteData<VehicleRequestPage>>({ queryKey: listVehicleRequestsInfiniteQueryKey() })
    .map(([queryKey, data]) => ({ data, fetchedAtMs: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0 }))
    .filter((list) => list.fetchedAtMs > fetchedAfterMs)
    .sort((first, second) => second.fetchedAtMs - first.fetchedAtMs)
    .flatMap((list) => (list.data ? flattenPages(list.data) : []))
    .find((request) => request.id === requestId);
}
