/** Which queries are kept for offline use, and how many. */
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';

import type * as sdk from '@/services/api/generated/sdk.gen';

export const MAX_PERSISTED_QUERY_COUNT = 500;
const MAX_STORED_PAGE_COUNT = 5;
const UNPERSISTED_QUERY_LIFETIME_MS = 10 * 60_000;

type OperationName = keyof typeof sdk;

/** Logs, tallies and statistics are not listed, so they are never written to the phone. */
const PERSISTED_OPERATIONS = new Set<OperationName | undefined>([
  'getAccessPass',
  'getAgency',
  'getCurrentPerson',
  'getDelegation',
  'getDirectory',
  'getDocument',
  'getHome',
  'getMeeting',
  'getVehicleRequest',
  'listDocuments',
  'listMeetingInvitees',
  'listMeetings',
  'listMenus',
  'listNotifications',
  'listPendingSteps',
  'listUnreadNotifications',
  'listVehicleRequests',
]);

/** The only element of a generated query key. */
interface QueryParameters {
  _id?: OperationName;
  _infinite?: boolean;
  query?: Record<string, unknown>;
}

function getQueryParameters({ queryKey }: Query): QueryParameters {
  return queryKey[0] as QueryParameters;
}

export function getOperationName(query: Query): OperationName | undefined {
  return getQueryParameters(query)._id;
}

export function isPersistedQuery(query: Query): boolean {
  return PERSISTED_OPERATIONS.has(getOperationName(query)) && !getQueryParameters(query).query?.search;
}

/** Return the query's data, with only the first pages of a paged list. */
export function limitStoredPages(query: Query): unknown {
  if (!getQueryParameters(query)._infinite) {
    return query.state.data;
  }
  const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
  return { pages: pages.slice(0, MAX_STORED_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_STORED_PAGE_COUNT) };
}

/** Remove unobserved queries: the least recently fetched persisted ones over the limit, and other old ones. */
export function evictQueries(queryClient: QueryClient): void {
  const queryCache = queryClient.getQueryCache();
  const excessQueries = queryCache
    .findAll({ predicate: isPersistedQuery })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(MAX_PERSISTED_QUERY_COUNT);
  const expiredQueries = queryCache.findAll({
    predicate: (query) => !isPersistedQuery(query) && query.isStaleByTime(UNPERSISTED_QUERY_LIFETIME_MS),
  });
  [...excessQueries, ...expiredQueries]
    .filter((query) => query.getObserversCount() === 0 && query.state.fetchStatus === 'idle')
    .forEach((query) => queryCache.remove(query));
}
