import type * as source from '@/locales/zh-CN/directory';
import type { Translation } from '@/types/translation';

export const directory: Translation<typeof source.directory> = {
  search: {
    placeholder: 'Name, pinyin, title or number',
    emptyTitle: 'Nobody found',
    emptyMessage: 'Try pinyin initials, a department, a duty or the last four digits.',
  },
  picker: {
    all: {
      tab: 'All',
      emptyTitle: 'The directory is empty',
      emptyMessage: 'Ask your office administrator to add people.',
    },
    leaders: {
      tab: 'Leaders only',
      emptyTitle: 'No leaders yet',
      emptyMessage: 'An office administrator marks leaders under People.',
    },
    selected: { tab: 'Selected {{count}}', emptyTitle: 'Nobody selected', emptyMessage: 'Select people under All.' },
    selectDepartment: 'Select {{name}}',
    selectAll: 'Select all',
    deselectAll: 'Deselect all',
    confirm: 'Confirm ({{count}})',
  },
  reorder: {
    handle: 'Move item {{position}}',
    moveToTop: 'Move to top',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moveToBottom: 'Move to bottom',
  },
};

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
