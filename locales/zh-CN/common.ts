import type { CommonErrorCode } from '@/services/api/generated';

export const common = {
  appName: '合署',
  back: '返回',
  close: '关闭',
  cancel: '取消',
  confirm: '确定',
  acknowledge: '知道了',
  save: '保存',
  saved: '已保存',
  savedOffline: '已保存，联网后自动发送',
  edit: '编辑',
  delete: '删除',
  clear: '清除',
  select: '请选择',
  export: '导出',
  more: '更多操作',
  retry: '重试',
  loading: '正在加载',
  loadFailed: '加载失败',
  unavailable: '无法查看',
  loadMore: '加载更多',
  online: '在线',
  offline: '离线',
  offlineTitle: '当前离线',
  offlineMessage: '本机没有保存这些内容，联网后自动加载',
  waitingToSync: '待同步',
  discardTitle: '放弃已填写的内容？',
  discardMessage: '离开后，刚才的修改不会保存。',
  discard: '放弃',
  keepEditing: '继续填写',
  listSeparator: '、',
  leader: '领导',
  personCount: '{{count}} 人',
  callPerson: '呼叫{{name}}',
  cannotCall: '无法直接拨打电话',
  cannotText: '无法打开短信',
  copyPhone: '复制号码',
  phoneCopied: '号码已复制',
  filters: {
    allDates: '全部日期',
    allPeople: '全部人员',
    byDate: '按日期筛选',
    byPerson: '按人员筛选',
    clear: '清除筛选：{{value}}',
    clearAll: '清除筛选',
  },
  reorder: {
    hint: '拖动右侧图标调整顺序，或点按图标选择位置',
    handle: '移动“{{name}}”',
    moveToTop: '移到最前',
    moveUp: '上移一位',
    moveDown: '下移一位',
    moveToBottom: '移到最后',
  },
};

export const tabs = { home: '首页', documents: '公文', meetings: '会议', directory: '通讯录', profile: '我的' };

export const roles = { staff: '工作人员', officeAdmin: '办公室管理员', affairsManager: '后勤管理员' };

export const dates = {
  today: '今天',
  tomorrow: '明天',
  yesterday: '昨天',
  dayPattern: 'M月d日',
  // A line can break after 年 or 月, but not inside a numeric date.
  otherYearDayPattern: 'yyyy/M/d',
  fullDayPattern: 'yyyy年M月d日',
  monthPattern: 'yyyy年M月',
  dayWithWeekday: '{{day}}（{{weekday}}）',
  dayAndTime: '{{day}}{{time}}',
  previous: { week: '上一周', month: '上个月' },
  next: { week: '下一周', month: '下个月' },
};

export const validation = {
  required: '此项不能为空',
  invalid: '格式不正确',
  phone: '号码须为 11 位，且以 1 开头',
  minLength: '至少 {{limit}} 个字',
  maxLength: '最多 {{limit}} 个字',
  minimum: '不能小于 {{limit}}',
  maximum: '不能大于 {{limit}}',
  minItems: '请至少添加 {{limit}} 项',
  maxItems: '最多 {{limit}} 项',
};

export const commonErrors = {
  unauthenticated: '登录已失效，请重新登录',
  forbidden: '您没有此项操作的权限',
  not_found: '内容不存在，或您已无权查看',
  validation_failed: '填写的内容有误，请检查后重试',
  request_too_large: '文件不能超过 20 MB',
  id_conflict: '提交的内容与已有记录冲突，请重新填写',
  database_unavailable: '服务器暂时不可用，请稍后重试',
  storage_full: '服务器存储空间已满，请联系管理员',
  internal_error: '服务器出错了，请稍后重试',
} satisfies Record<CommonErrorCode, string>;

export const clientErrors = {
  connection_needed: '需要联网，请检查网络后重试',
  server_unavailable: '暂时连不上服务器，请稍后重试',
  camera_permission_denied: '请在手机设置中允许合署使用相机',
  calendar_permission_denied: '请在手机设置中允许合署访问日历',
  download_failed: '文件下载失败，请检查网络后重试',
  attachment_missing: '附件已不在本机，请重新选择文件发送',
  unknown: '操作未能完成，请重试',
};
