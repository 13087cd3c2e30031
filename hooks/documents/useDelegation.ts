import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import {
  deleteDelegation,
  setDelegation,
  type DelegationStatus,
  type DelegationUpdate,
} from '@/services/api/generated';
import { getDelegationOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function useDelegation(): UseQueryResult<DelegationStatus> {
  return useQuery(getDelegationOptions());
}

export function useSetDelegation(): UseMutationResult<unknown, Error, DelegationUpdate> {
  return useMutation({ mutationFn: (body) => setDelegation({ body }) });
}

export function useDeleteDelegation(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => deleteDelegation() });
}
