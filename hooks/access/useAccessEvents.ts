import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useFileExport } from '@/hooks/useFileExport';
import {
  exportAccessEvents,
  type AccessEventCounts,
  type AccessEventPage,
  type AccessEventResponse,
  type ExportAccessEventsData,
} from '@/services/api/generated';
import {
  countAccessEventsOptions,
  listAccessEventsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages, pagingOptions } from '@/services/api/paging';
import { buildEventRows, type EventRow } from '@/utils/eventRows';

const REFETCH_INTERVAL_MS = 15_000;

export type AccessEventFilter = NonNullable<ExportAccessEventsData['query']>;

function selectEventRows(data: InfiniteData<AccessEventPage>): EventRow<AccessEventResponse>[] {
  return buildEventRows(flattenPages(data));
}

export function useAccessEvents(filter: AccessEventFilter): UseInfiniteQueryResult<EventRow<AccessEventResponse>[]> {
  return useInfiniteQuery({
    ...listAccessEventsInfiniteOptions({ query: filter }),
    ...pagingOptions,
    select: selectEventRows,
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
