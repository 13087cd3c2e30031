import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

import { useFileExport } from '@/hooks/useFileExport';
import {
  exportAccessEvents,
  type AccessEventCounts,
  type AccessEventResponse,
  type ExportAccessEventsData,
} from '@/services/api/generated';
import {
  countAccessEventsOptions,
  listAccessEventsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages, pagingOptions } from '@/services/api/paging';

const REFETCH_INTERVAL_MS = 15_000;

export type AccessEventFilter = NonNullable<ExportAccessEventsData['query']>;

export function useAccessEvents(filter: AccessEventFilter): UseInfiniteQueryResult<AccessEventResponse[]> {
  return useInfiniteQuery({
    ...listAccessEventsInfiniteOptions({ query: filter }),
    ...pagingOptions,
    select: flattenPages,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** Count one day's events for the door and the person of `filter`. */
export function useDayEventCounts(date: string, filter: AccessEventFilter): UseQueryResult<AccessEventCounts> {
  const query = { doorId: filter.doorId, personId: filter.personId, startDate: date, endDate: date };
  return useQuery({ ...countAccessEventsOptions({ query }), refetchInterval: REFETCH_INTERVAL_MS });
}

export function useAccessEventsExport(filter: AccessEventFilter): ReturnType<typeof useFileExport> {
  return useFileExport((options) => exportAccessEvents({ ...options, query: filter }));
}
