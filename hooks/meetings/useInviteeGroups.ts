import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import {
  deleteInviteeGroup,
  saveInviteeGroup,
  type InviteeGroupFields,
  type InviteeGroupResponse,
} from '@/services/api/generated';
import { listInviteeGroupsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function useInviteeGroups(): UseQueryResult<InviteeGroupResponse[]> {
  return useQuery(listInviteeGroupsOptions());
}

export function useSaveInviteeGroup(groupId: string): UseMutationResult<unknown, Error, InviteeGroupFields> {
  return useMutation({
    mutationFn: (body) => saveInviteeGroup({ path: { group_id: groupId }, body }),
    meta: { showsErrorInline: true },
  });
}

export function useDeleteInviteeGroup(groupId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => deleteInviteeGroup({ path: { group_id: groupId } }) });
}
