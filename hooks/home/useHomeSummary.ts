import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { HomeResponse } from '@/services/api/generated';
import { getHomeOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function useHomeSummary(): UseQueryResult<HomeResponse> {
  return useQuery({ ...getHomeOptions(), refetchInterval: 60_000 });
}
