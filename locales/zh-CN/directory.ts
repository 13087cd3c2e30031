import type { DirectoryErrorCode } from '@/services/api/generated';

export const directory = {};

export const directoryErrors = {
  duplicate_phone: '',
  duplicate_department_name: '',
  department_cycle: '',
  department_too_deep: '',
  department_not_empty: '',
  last_admin: '',
  order_outdated: '',
  person_inactive: '',
} satisfies Record<DirectoryErrorCode, string>;
