import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createDepartment,
  deleteDepartment,
  reorderDepartments,
  reorderPeople,
  updateDepartment,
  type DepartmentCreate,
} from '@/services/api/generated';
import { showSuccess } from '@/services/feedback';

/** Update the department `departmentId`, or create one without it. */
export function useSaveDepartment(departmentId?: string): UseMutationResult<unknown, Error, DepartmentCreate> {
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (body) =>
      departmentId ? updateDepartment({ path: { department_id: departmentId }, body }) : createDepartment({ body }),
  });
}

export function useDeleteDepartment(): UseMutationResult<unknown, Error, string> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (departmentId) => deleteDepartment({ path: { department_id: departmentId } }),
    onSuccess: () => showSuccess(t('directory.departmentAdmin.deleted')),
  });
}

export function useReorderDepartments(parentId: string | null): UseMutationResult<unknown, Error, string[]> {
  return useMutation({ mutationFn: (departmentIds) => reorderDepartments({ body: { parentId, departmentIds } }) });
}

export function useReorderPeople(departmentId: string): UseMutationResult<unknown, Error, string[]> {
  return useMutation({
    mutationFn: (personIds) => reorderPeople({ path: { department_id: departmentId }, body: { personIds } }),
  });
}
