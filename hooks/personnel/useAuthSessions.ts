import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { revokeOwnAuthSession, type AuthSessionResponse } from '@/services/api/generated';
import { listAuthSessionsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { showSuccess } from '@/services/feedback';

export function useAuthSessions(): UseQueryResult<AuthSessionResponse[]> {
  return useQuery(listAuthSessionsOptions());
}

export function useRevokeAuthSession(): UseMutationResult<unknown, Error, string> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (authSessionId) => revokeOwnAuthSession({ path: { auth_session_id: authSessionId } }),
    onSuccess: () => showSuccess(t('personnel.devices.signedOut')),
  });
}
