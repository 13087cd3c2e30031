import type { PersonResponse } from '@/services/api/generated';

import { getSubtreePeople, type DepartmentNode, type DepartmentTree } from './departmentTree';

export type DirectoryRow = { key: string; startsCard: boolean } & (
  { kind: 'department'; department: DepartmentNode; isExpanded: boolean } | { kind: 'person'; person: PersonResponse }
);

/** Flatten the departments that have people into list rows: a card for each root, then one for everyone else. */
export function buildDirectoryRows(
  { roots, peopleWithoutDepartment }: Pick<DepartmentTree, 'roots' | 'peopleWithoutDepartment'>,
  isDepartmentExpanded: (department: DepartmentNode) => boolean,
): DirectoryRow[] {
  function buildDepartmentRows(department: DepartmentNode, startsCard: boolean): DirectoryRow[] {
    if (getSubtreePeople(department).length === 0) {
      return [];
    }
    const isExpanded = isDepartmentExpanded(department);
    const headerRow: DirectoryRow = { kind: 'department', key: department.id, startsCard, department, isExpanded };
    if (!isExpanded) {
      return [headerRow];
    }
    return [
      headerRow,
      ...department.people.map((person) => buildPersonRow(person, false)),
      ...department.children.flatMap((child) => buildDepartmentRows(child, false)),
    ];
  }

  return [
    ...roots.flatMap((root) => buildDepartmentRows(root, true)),
    ...peopleWithoutDepartment.map((person, index) => buildPersonRow(person, index === 0)),
  ];
}

function buildPersonRow(person: PersonResponse, startsCard: boolean): DirectoryRow {
  return { kind: 'person', key: person.id, startsCard, person };
}
