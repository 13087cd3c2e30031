import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useCurrentPerson } from '@/hooks/auth/useCurrentPerson';
import { useWaitingActions } from '@/hooks/offline/useActionQueue';
import type { VehicleRequestResponse, VehicleRequestScope, VehicleRequestTab } from '@/services/api/generated';
import {
  getVehicleRequestOptions,
  listVehicleRequestsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages, pagingOptions } from '@/services/api/paging';
import { findListedRequest } from '@/services/vehicles/listCache';
import { applyWaitingChanges, buildWaitingRequest, type DisplayedRequest } from '@/services/vehicles/waitingOverlay';

type WithData<Query, Data> = Omit<Query, 'data'> & { data: Data | undefined };

/** Return the loaded requests with the queued actions applied. Unsent requests lead the requester's open tab. */
export function useVehicleRequests(
  scope: VehicleRequestScope,
  tab: VehicleRequestTab,
): WithData<UseInfiniteQueryResult, DisplayedRequest[]> {
  const query: UseInfiniteQueryResult<VehicleRequestResponse[]> = useInfiniteQuery({
    ...listVehicleRequestsInfiniteOptions({ query: { scope, tab } }),
    ...pagingOptions,
    select: flattenPages,
  });
  const { unsentRequests, applyChanges } = useWaitingOverlay();
  const fetchedRequests = query.data ?? [];
  // After a lost response, a request is both on the server and in the queue.
  const addedRequests =
    scope === 'requester' && tab === 'open'
      ? unsentRequests.filter(({ id }) => !fetchedRequests.some((request) => request.id === id))
      : [];
  const requests = [...addedRequests, ...fetchedRequests].map(applyChanges);
  return { ...query, data: query.data || requests.length > 0 ? requests : undefined };
}

/** Return a request with the queued actions applied. A list's copy makes it readable offline without being opened. */
export function useVehicleRequest(requestId: string): WithData<UseQueryResult, DisplayedRequest> {
  const queryClient = useQueryClient();
  const { unsentRequests, applyChanges } = useWaitingOverlay();
  const unsentRequest = unsentRequests.find(({ id }) => id === requestId);
  const query = useQuery({ ...getVehicleRequestOptions({ path: { request_id: requestId } }), enabled: !unsentRequest });
  const request = findListedRequest(queryClient, requestId, query.dataUpdatedAt) ?? query.data ?? unsentRequest;
  // Refreshing an unsent request gets a 404.
  return { ...query, data: request && applyChanges(request), error: unsentRequest ? null : query.error };
}

function useWaitingOverlay(): {
  unsentRequests: DisplayedRequest[];
  applyChanges: (request: DisplayedRequest) => DisplayedRequest;
} {
  const person = useCurrentPerson();
  const creations = useWaitingActions('createVehicleRequest');
  const cancellations = useWaitingActions('cancelVehicleRequest');
  const completions = useWaitingActions('completeVehicleRequest');
  return {
    unsentRequests: creations.map((action) => buildWaitingRequest(action, person)),
    applyChanges: (request) => applyWaitingChanges(request, { cancellations, completions }),
  };
}
