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
  duplicate_phone: '该号码已由{{name}}使用',
  duplicate_department_name: '同一层级已有“{{name}}”',
  department_cycle: '不能移到本部门或其下级部门之下',
  department_too_deep: '部门最多 {{maxDepth}} 级',
  department_not_empty: '请先移走该部门的人员和下级部门',
  last_admin: '至少要保留一名办公室管理员，请先指定其他人',
  order_outdated: '名单刚刚有变动，请核对后重新保存',
  person_inactive: '{{name}}已停用，请选择其他人',
  phone_required: '原号码已移交，请先填写并保存新号码',
  phone_already_transferred: '该号码已经移交过了',
  successor_is_predecessor: '接任人不能是本人',
  successor_is_actor: '不能把他人的公文交接给自己，请由另一名管理员办理',
} satisfies Record<DirectoryErrorCode, string>;
