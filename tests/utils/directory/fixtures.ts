import type { DepartmentResponse, PersonResponse } from '@/services/api/generated';

export function createPerson(name: string, pinyin: string, fields: Partial<PersonResponse> = {}): PersonResponse {
  return {
    id: name,
    name,
    namePinyin: pinyin.split(' '),
    phone: '19900000000',
    departmentId: null,
    departmentName: '',
    sortOrder: 0,
    title: '',
    officePhone: '',
    duties: '',
    isLeader: false,
    roles: ['staff'],
    active: true,
    updatedAt: '2027-01-08T01:00:00Z',
    ...fields,
  };
}

/** The department's id is its name. */
export function createDepartment(name: string, parentId: string | null = null): DepartmentResponse {
  return { id: name, name, parentId, sortOrder: 0 };
}
