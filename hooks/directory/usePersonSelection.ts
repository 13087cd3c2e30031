import { useMemo, useState } from 'react';

import type { PersonResponse } from '@/services/api/generated';

export interface PersonSelection {
  /** In selection order. */
  selectedPeople: PersonResponse[];
  /** Whether the selection differs from `initialPersonIds`. */
  isDirty: boolean;
  isSelected: (person: PersonResponse) => boolean;
  /** Deselect `people` if all of them are selected; otherwise select the rest. */
  togglePeople: (people: PersonResponse[]) => void;
}

/** A selection among `candidates`. An id of `initialPersonIds` that is not among them is ignored. */
export function usePersonSelection(candidates: PersonResponse[], initialPersonIds: readonly string[]): PersonSelection {
  const [selectedIds, setSelectedIds] = useState(() => new Set(initialPersonIds));
  const peopleById = useMemo(() => new Map(candidates.map((person) => [person.id, person])), [candidates]);
  const selectedPeople = useMemo(
    () => [...selectedIds].flatMap((id) => peopleById.get(id) ?? []),
    [selectedIds, peopleById],
  );
  const isDirty = selectedIds.size !== initialPersonIds.length || initialPersonIds.some((id) => !selectedIds.has(id));
  const isSelected = (person: PersonResponse): boolean => selectedIds.has(person.id);

  function togglePeople(people: PersonResponse[]): void {
    const nextIds = new Set(selectedIds);
    if (people.every(isSelected)) {
      people.forEach(({ id }) => nextIds.delete(id));
    } else {
      people.forEach(({ id }) => nextIds.add(id));
    }
    setSelectedIds(nextIds);
  }

  return { selectedPeople, isDirty, isSelected, togglePeople };
}
