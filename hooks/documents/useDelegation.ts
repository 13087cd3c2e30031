import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { DelegationStatus, DeleteDelegationData, Options, SetDelegationData } from '@/services/api/generated';
import {
  deleteDelegationMutation,
  getDelegationOptions,
  setDelegationMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';

export function useDelegation(): UseQueryResult<DelegationStatus> {
  return useQuery(getDelegationOptions());
}

export function useSetDelegation(): UseMutationResult<DelegationStatus, Error, Options<SetDelegationData>> {
  return useMutation(setDelegationMutation());
}

export function useDeleteDelegation(): UseMutationResult<DelegationStatus, Error, Options<DeleteDelegationData>> {
  return useMutation(deleteDelegationMutation());
}
