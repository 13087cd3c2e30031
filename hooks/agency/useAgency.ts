import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { AgencyResponse } from '@/services/api/generated';
import { getAgencyOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function useAgency(): UseQueryResult<AgencyResponse> {
  return useQuery(getAgencyOptions());
}
