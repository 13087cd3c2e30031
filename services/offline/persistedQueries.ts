/** Which queries are kept for offline use, and how many. */
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';

import type * as sdk from '@/services/api/generated/sdk.gen';

export const MAX_PERSISTED_QUERY_COUNT = 500;
const MAX_STORED_PAGE_COUNT = 5;
const UNPERSISTED_QUERY_LIFETIME_MS = 10 * 60_000;

type OperationName = keyof typeof sdk;

/** Administrators' and managers' data is not listed, so it is never written to the phone. */
const PERSISTED_OPERATIONS = new Set<OperationName | undefined>([
  'getAgency',
  'getCurrentPerson',
  'getDirectory',
  'getHome',
  'listNotifications',
  'listUnreadNotifications',
]);

/** The only element of a generated query key. */
interface QueryParameters {
  _id?: OperationName;
  _infinite?: boolean;
  path?: Record<string, string>;
  query?: Record<string, unknown>;
}

export function getQueryParameters({ queryKey }: Pick<Query, 'queryKey'>): QueryParameters {
  return queryKey[0] as QueryParameters;
}

export function isPersistedQuery(query: Query): boolean {
  const parameters = getQueryParameters(query);
  return PERSISTED_OPERATIONS.has(parameters._id) && !parameters.query?.search;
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
