import type { NotificationKind } from '@/services/api/generated';

export const notifications = {
  title: '消息',
  buttonLabel: '消息，{{count}} 条未读',
  unread: '未读',
  unreadCount: '{{countLabel}} 条未读',
  allRead: '没有未读消息',
  markAllRead: '全部已读',
  urgent: '紧急',
  emptyTitle: '暂无消息',
  emptyMessage: '新的公文、会议和用车消息会显示在这里',
  settings: '消息提醒',
  enabled: '已开启',
  disabled: '未开启',
  disabledHint: '开启后才能及时收到待办提醒',
  channelName: '待办提醒',
  stepDue: '您有一件公文已到办理期限',
  kinds: {
    document_to_sign: '您有一件公文待签批',
    document_to_read: '您有一件公文待阅',
    document_to_reassign: '公文需要改派办理人',
    document_reminder: '发起人催您办理公文',
    document_returned: '您发起的公文被退回',
    document_completed: '您发起的公文已办结',
    meeting_sent: '您有新的会议通知',
    meeting_changed: '会议安排有变更',
    meeting_cancelled: '会议已取消',
    vehicle_requested: '有用车申请待审批',
    vehicle_approved: '您的用车申请已派车',
    vehicle_rejected: '您的用车申请未获批准',
    vehicle_changed: '用车安排有变更',
    vehicle_cancelled: '用车已取消',
    driver_assigned: '您有新的出车任务',
    driver_unassigned: '您的出车任务已取消',
  } satisfies Record<NotificationKind, string>,
};

export const notificationsActionNames = { markNotificationRead: '消息标为已读' };
