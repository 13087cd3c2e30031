import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DirectoryResponse } from '@/services/api/generated';
import { directoryOptions } from '@/services/directory/queries';

/** The departments and the active people. `dataUpdatedAt` is the time of the last sync. */
export function useDirectory(): UseQueryResult<DirectoryResponse> {
  return useQuery(directoryOptions);
}
