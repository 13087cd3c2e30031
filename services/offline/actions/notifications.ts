import { parseFailure } from '@/services/api/errors';
import { markNotificationRead } from '@/services/api/generated';
import type { ActionContext } from '@/services/offline/actionTypes';

/** Withdrawing a document deletes its notifications, which leaves nothing to mark. */
function ignoreNotFound(error: unknown): void {
  if (parseFailure(error).code !== 'not_found') {
    throw error;
  }
}

export const notificationActions = {
  markNotificationRead: ({ notificationId }: { notificationId: string }, { requestOptions }: ActionContext) =>
    markNotificationRead({ ...requestOptions, path: { notification_id: notificationId } }).catch(ignoreNotFound),
};
