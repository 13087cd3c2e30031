import type * as source from '@/locales/zh-CN/directory';
import type { Translation } from '@/types/translation';

export const directory: Translation<typeof source.directory> = {};

export const directoryErrors: Translation<typeof source.directoryErrors> = {
  duplicate_phone: '',
  duplicate_department_name: '',
  department_cycle: '',
  department_too_deep: '',
  department_not_empty: '',
  last_admin: '',
  order_outdated: '',
  person_inactive: '',
};
