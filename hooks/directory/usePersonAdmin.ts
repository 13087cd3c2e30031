import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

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

export function useDeactivatePerson(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (personId) => deactivatePerson({ path: { person_id: personId } }) });
}

export function useReactivatePerson(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (personId) => reactivatePerson({ path: { person_id: personId } }) });
}

export function useSignOutPerson(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (personId) => revokePersonAuthSessions({ path: { person_id: personId } }) });
}
