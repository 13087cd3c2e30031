import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { accessPassOptions, type AccessPass } from '@/services/access/queries';

export function useAccessPass(): UseQueryResult<AccessPass> {
  return useQuery({ ...accessPassOptions, refetchInterval: 30_000 });
}
