import { StackActions, useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { markAllNotificationsRead, markNotificationRead, type NotificationResponse } from '@/services/api/generated';
import {
  listNotificationsInfiniteOptions,
  listUnreadNotificationsOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages, pagingOptions } from '@/services/api/paging';
import type { NotificationTarget } from '@/services/device/types';
import type { StackRoutes } from '@/types/navigation';
import { getSubjectType } from '@/utils/notifications/subjects';

export function useNotifications(): UseInfiniteQueryResult<NotificationResponse[]> {
  return useInfiniteQuery({ ...listNotificationsInfiniteOptions(), ...pagingOptions, select: flattenPages });
}

/** The count stops at 100. */
export function useUnreadCount(): number {
  return useQuery(listUnreadNotificationsOptions()).data?.length ?? 0;
}

export function useMarkAllRead(): () => void {
  const { mutate } = useMutation({ mutationFn: () => markAllNotificationsRead() });
  return () => mutate();
}

/** Return the function that opens a notification's subject. Without a connection the notification stays unread. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const markRead = useMutation({
    // The unread mark that remains is the only sign of a failure.
    meta: { showsErrorInline: true },
    mutationFn: (notificationId: string) => markNotificationRead({ path: { notification_id: notificationId } }),
  });

  // `navigate` would reuse an open screen of the same name, together with the input typed there.
  function pushScreen<Name extends keyof StackRoutes>(name: Name, params: StackRoutes[Name]): void {
    navigation.dispatch(StackActions.push(name, params));
  }

  return ({ kind, subjectId, notificationId }) => {
    if (notificationId) {
      markRead.mutate(notificationId);
    }
    switch (getSubjectType(kind)) {
      case 'document':
        return pushScreen('DocumentDetail', { documentId: subjectId });
      case 'meeting':
        return pushScreen('MeetingDetail', { meetingId: subjectId });
      case 'vehicleRequest':
        return pushScreen('VehicleRequestDetail', { requestId: subjectId });
    }
  };
}
