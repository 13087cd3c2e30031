import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/useIsOnline';
import type { SmsUsageResponse } from '@/services/api/generated';
import { getSmsUsageOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** While `month` is being fetched, the data is that of the month shown before. */
export function useSmsUsage(month: string): UseQueryResult<SmsUsageResponse> {
  const isOnline = useIsOnline();
  return useQuery({
    ...getSmsUsageOptions({ query: { month } }),
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}
