import { createContext, use } from 'react';

import type { PersonResponse, Role } from '@/services/api/generated';

export const CurrentPersonContext = createContext<PersonResponse | null>(null);

export function useCurrentPerson(): PersonResponse {
  const person = use(CurrentPersonContext);
  if (!person) {
    throw new Error('useCurrentPerson was called outside CurrentPersonContext');
  }
  return person;
}

export function useHasRole(role: Role): boolean {
  return useCurrentPerson().roles.includes(role);
}
