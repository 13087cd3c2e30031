import type { DepartmentResponse, DirectoryResponse, PersonResponse } from '@/services/api/generated';

export interface DepartmentNode extends DepartmentResponse {
  /** 0 for a top-level department. */
  depth: number;
  /** The names from the top-level department to this one: "县财政局 / 预算股". */
  path: string;
  children: DepartmentNode[];
  /** Its own people, in rank order. */
  people: PersonResponse[];
}

export interface DepartmentTree {
  roots: DepartmentNode[];
  /** In depth-first order. */
  nodesById: Map<string, DepartmentNode>;
  peopleWithoutDepartment: PersonResponse[];
}

export function buildDepartmentTree({ departments, people }: DirectoryResponse): DepartmentTree {
  const tree: DepartmentTree = { roots: [], nodesById: new Map(), peopleWithoutDepartment: [] };
  // The server lists a parent before its children.
  for (const department of departments) {
    const parent = findDepartment(tree, department.parentId);
    const node: DepartmentNode = {
      ...department,
      depth: parent ? parent.depth + 1 : 0,
      path: parent ? `${parent.path} / ${department.name}` : department.name,
      children: [],
      people: [],
    };
    (parent?.children ?? tree.roots).push(node);
    tree.nodesById.set(node.id, node);
  }
  for (const person of people) {
    (findDepartment(tree, person.departmentId)?.people ?? tree.peopleWithoutDepartment).push(person);
  }
  return tree;
}

export function findDepartment(
  tree: DepartmentTree,
  departmentId: string | null | undefined,
): DepartmentNode | undefined {
  return departmentId ? tree.nodesById.get(departmentId) : undefined;
}

/** Return `node` and its descendants, in depth-first order. */
export function getSubtree(node: DepartmentNode): DepartmentNode[] {
  return [node, ...node.children.flatMap(getSubtree)];
}

export function getSubtreePeople(node: DepartmentNode): PersonResponse[] {
  return getSubtree(node).flatMap((department) => department.people);
}
