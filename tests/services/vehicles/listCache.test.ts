import { QueryClient } from '@tanstack/react-query';

import type { VehicleRequestState, VehicleRequestTab } from '@/services/api/generated';
import { listVehicleRequestsInfiniteQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import { findListedRequest } from '@/services/vehicles/listCache';

const REQUEST_ID = 'request-1';
const queryClient = new QueryClient();

function cacheList(tab: VehicleRequestTab, state: VehicleRequestState, updatedAt: number) {
  const data = { pages: [{ items: [{ id: REQUEST_ID, state }], nextCursor: null }], pageParams: [{}] };
  queryClient.setQueryData(listVehicleRequestsInfiniteQueryKey({ query: { tab } }), data, { updatedAt });
}

afterEach(() => queryClient.clear());

test('the most recently fetched list provides the request', () => {
  cacheList('open', 'approved', 1000);
  cacheList('closed', 'completed', 2000);

  expect(findListedRequest(queryClient, REQUEST_ID, 0)?.state).toBe('completed');
});

test('a list that was fetched before fetchedAfterMs is ignored', () => {
  cacheList('open', 'pending', 1000);

  expect(findListedRequest(queryClient, REQUEST_ID, 2000)).toBeUndefined();
});
