import type { DirectoryErrorCode } from '@/services/api/generated';

export const directory = {
  search: {
    placeholder: '搜索姓名、拼音、职务或号码',
    emptyTitle: '没有找到相关人员',
    emptyMessage: '试试拼音首字母、部门、负责的工作或号码后四位',
  },
  picker: {
    all: { tab: '全部', emptyTitle: '通讯录还没有人员', emptyMessage: '请联系办公室管理员录入' },
    leaders: { tab: '仅领导', emptyTitle: '还没有标记领导', emptyMessage: '办公室管理员可在人员管理中标记' },
    selected: { tab: '已选 {{count}}', emptyTitle: '还没有选择人员', emptyMessage: '请在“全部”中勾选' },
    selectDepartment: '选择{{name}}',
    selectAll: '全选',
    deselectAll: '取消全选',
    confirm: '确定（{{count}} 人）',
  },
  reorder: {
    handle: '移动第 {{position}} 项',
    moveToTop: '移到最前',
    moveUp: '上移一位',
    moveDown: '下移一位',
    moveToBottom: '移到最后',
  },
};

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
