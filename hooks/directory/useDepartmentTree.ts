import { useMemo } from 'react';

import type { DirectoryResponse } from '@/services/api/generated';
import { buildDepartmentTree, type DepartmentTree } from '@/utils/directory/departmentTree';

export function useDepartmentTree({ departments, people }: DirectoryResponse): DepartmentTree {
  return useMemo(() => buildDepartmentTree({ departments, people }), [departments, people]);
}
