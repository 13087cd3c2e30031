import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { setAccessGrants, type AccessGrantBatchResponse, type AccessGrantBatchUpdate } from '@/services/api/generated';
import { listGrantedPersonIdsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { showSuccess } from '@/services/feedback';

function createIdSet(ids: string[]): Set<string> {
  return new Set(ids);
}

export function useGrantedPersonIds(doorId: string): UseQueryResult<Set<string>> {
  return useQuery({ ...listGrantedPersonIdsOptions({ path: { door_id: doorId } }), select: createIdSet });
}

export function useSetGrants(
  doorId: string,
): UseMutationResult<AccessGrantBatchResponse, Error, AccessGrantBatchUpdate> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: async (body) => (await setAccessGrants({ path: { door_id: doorId }, body })).data,
    onSuccess: ({ changedCount }, { active }) =>
      showSuccess(t(active ? 'access.grant.done' : 'access.revoke.done', { count: changedCount })),
  });
}
