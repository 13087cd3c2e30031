import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createDoor,
  renameDoor,
  rotateReaderKey,
  type DoorFields,
  type DoorOverview,
  type DoorWithReaderKey,
} from '@/services/api/generated';
import { listDoorsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { showSuccess } from '@/services/feedback';

export function useDoors(): UseQueryResult<DoorOverview[]> {
  return useQuery(listDoorsOptions());
}

export function useCreateDoor(): UseMutationResult<DoorWithReaderKey, Error, DoorFields> {
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: async (body) => (await createDoor({ body })).data,
  });
}

export function useRenameDoor(doorId: string): UseMutationResult<unknown, Error, DoorFields> {
  const { t } = useTranslation();
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (body) => renameDoor({ path: { door_id: doorId }, body }),
    onSuccess: () => showSuccess(t('common.saved')),
  });
}

export function useRotateReaderKey(doorId: string): UseMutationResult<DoorWithReaderKey, Error, void> {
  return useMutation({ mutationFn: async () => (await rotateReaderKey({ path: { door_id: doorId } })).data });
}
