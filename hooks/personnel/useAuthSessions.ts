import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { revokeOwnAuthSession, type AuthSessionResponse } from '@/services/api/generated';
import { listAuthSessionsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function useAuthSessions(): UseQueryResult<AuthSessionResponse[]> {
  return useQuery(listAuthSessionsOptions());
}

export function useRevokeAuthSession(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (authSessionId) => revokeOwnAuthSession({ path: { auth_session_id: authSessionId } }),
  });
}
