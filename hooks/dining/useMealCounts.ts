import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useFileExport } from '@/hooks/useFileExport';
import {
  exportMealCounts,
  type MealCountPeriod,
  type MealCountsResponse,
  type PersonMealCounts,
} from '@/services/api/generated';
import { getMealCountsOptions, listDinersOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function useMealCounts(date: string): UseQueryResult<MealCountsResponse> {
  return useQuery({ ...getMealCountsOptions({ query: { date } }), refetchInterval: 30_000 });
}

export function useDiners(date: string): UseQueryResult<PersonMealCounts[]> {
  return useQuery(listDinersOptions({ query: { date } }));
}

export function useMealCountsExport(date: string, period: MealCountPeriod): ReturnType<typeof useFileExport> {
  return useFileExport((options) => exportMealCounts({ ...options, query: { date, period } }));
}
