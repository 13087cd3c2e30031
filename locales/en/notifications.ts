import type * as source from '@/locales/zh-CN/notifications';
import type { Translation } from '@/types/translation';

export const notifications: Translation<typeof source.notifications> = {
  title: 'Notifications',
  buttonLabel: 'Notifications, {{count}} unread',
  unread: 'Unread',
  unreadCount: '{{countLabel}} unread',
  allRead: 'Nothing unread',
  markAllRead: 'Mark all read',
  urgent: 'Urgent',
  emptyTitle: 'No notifications',
  emptyMessage: 'New documents, meetings and trips will appear here.',
  settings: 'Notifications',
  enabled: 'On',
  disabled: 'Off',
  disabledHint: 'Turn on to be told about new tasks',
  channelName: 'Tasks',
  stepDue: 'A document is due',
  kinds: {
    document_to_sign: 'A document to sign',
    document_to_read: 'A document to read',
    document_to_reassign: 'A step to reassign',
    document_reminder: 'A reminder about a document',
    document_returned: 'Your document was returned',
    document_completed: 'Your routing is complete',
    meeting_sent: 'A new meeting notice',
    meeting_changed: 'A meeting has changed',
    meeting_cancelled: 'A meeting was cancelled',
    vehicle_requested: 'A vehicle request to approve',
    vehicle_approved: 'Your trip was approved',
    vehicle_rejected: 'Your trip was rejected',
    vehicle_changed: 'A trip has changed',
    vehicle_cancelled: 'A trip was cancelled',
    driver_assigned: 'A new trip to drive',
    driver_unassigned: 'You no longer drive a trip',
    meal_cancelled: 'Your meal was cancelled',
  },
};

export const notificationsActionNames: Translation<typeof source.notificationsActionNames> = {
  markNotificationRead: 'Mark notification read',
};
