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
  duplicate_phone: 'This number belongs to {{name}}',
  duplicate_department_name: '“{{name}}” already exists at this level',
  department_cycle: 'A department cannot move under itself or its sub-departments',
  department_too_deep: 'Departments can have at most {{maxDepth}} levels',
  department_not_empty: 'Move its people and sub-departments out first',
  last_admin: 'At least one office admin must remain. Appoint another first.',
  order_outdated: 'The list has just changed. Check it and save again.',
  person_inactive: '{{name}} is deactivated. Choose someone else.',
  phone_required: 'The number was handed over. Enter and save a new one first.',
  phone_already_transferred: 'This number has already been handed over',
  successor_is_predecessor: 'The successor must be someone else',
  successor_is_actor: 'You cannot hand documents over to yourself. Ask another office admin.',
};
