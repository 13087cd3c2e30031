import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createPerson,
  deactivatePerson,
  reactivatePerson,
  revokePersonAuthSessions,
  updatePerson,
  type PersonCreate,
  type PersonResponse,
  type PersonUpdate,
} from '@/services/api/generated';
import { getPersonOptions, listDeactivatedPeopleOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { showSuccess } from '@/services/feedback';

const ACCOUNT_REQUESTS = {
  signOut: revokePersonAuthSessions,
  deactivate: deactivatePerson,
  reactivate: reactivatePerson,
};

export type AccountAction = keyof typeof ACCOUNT_REQUESTS;

/** Unlike the directory, this also finds a deactivated person. */
export function usePerson(personId: string): UseQueryResult<PersonResponse> {
  return useQuery(getPersonOptions({ path: { person_id: personId } }));
}

export function useDeactivatedPeople(): UseQueryResult<PersonResponse[]> {
  return useQuery(listDeactivatedPeopleOptions());
}

export function useCreatePerson(): UseMutationResult<unknown, Error, PersonCreate> {
  return useMutation({ meta: { showsErrorInline: true }, mutationFn: (body) => createPerson({ body }) });
}

export function useUpdatePerson(personId: string): UseMutationResult<unknown, Error, PersonUpdate> {
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (body) => updatePerson({ path: { person_id: personId }, body }),
  });
}

export function useAccountAction({ id, name }: PersonResponse): UseMutationResult<unknown, Error, AccountAction> {
  const { t } = useTranslation();
  return useMutation<unknown, Error, AccountAction>({
    mutationFn: (action) => ACCOUNT_REQUESTS[action]({ path: { person_id: id } }),
    onSuccess: (_response, action) => showSuccess(t(`directory.account.${action}.done`, { name })),
  });
}
