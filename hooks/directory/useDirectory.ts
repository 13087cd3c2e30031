import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { DirectoryResponse } from '@/services/api/generated';
import { directoryOptions } from '@/services/directory/queries';
import { buildDepartmentTree, type DepartmentTree } from '@/utils/directory/departmentTree';

/** The departments and the active people. `dataUpdatedAt` is the time of the last sync. */
export function useDirectory(): UseQueryResult<DirectoryResponse> {
  return useQuery(directoryOptions);
}

/** The directory as a tree, which is empty until the directory has loaded. */
export function useDepartmentTree(): DepartmentTree {
  const { data } = useDirectory();
  return useMemo(() => buildDepartmentTree(data ?? { departments: [], people: [] }), [data]);
}
