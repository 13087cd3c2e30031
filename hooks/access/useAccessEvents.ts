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

type AccessEventQuery = NonNullable<ExportAccessEventsData['query']>;

export interface AccessEventFilter extends Omit<AccessEventQuery, 'personId'> {
  person?: { id: string; name: string };
}

function buildQuery({ person, ...filter }: AccessEventFilter): AccessEventQuery {
  return { ...filter, personId: person?.id };
}

export function useAccessEvents(filter: AccessEventFilter): UseInfiniteQueryResult<AccessEventResponse[]> {
  return useInfiniteQuery({
    ...listAccessEventsInfiniteOptions({ query: buildQuery(filter) }),
    ...pagingOptions,
    select: flattenPages,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** Count one day's events for the door and the person of `filter`. */
export function useDayEventCounts(date: string, filter: AccessEventFilter): UseQueryResult<AccessEventCounts> {
  const query = { doorId: filter.doorId, personId: filter.person?.id, startDate: date, endDate: date };
  return useQuery({ ...countAccessEventsOptions({ query }), refetchInterval: REFETCH_INTERVAL_MS });
}

export function useAccessEventsExport(filter: AccessEventFilter): ReturnType<typeof useFileExport> {
  return useFileExport((options) => exportAccessEvents({ ...options, query: buildQuery(filter) }));
}
