import { StackActions, useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useEnqueueAction, useWaitingActions } from '@/hooks/offline/useActionQueue';
import { markAllNotificationsRead, type NotificationResponse, type UnreadNotification } from '@/services/api/generated';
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

/** Return the predicate for notifications that are unread, and that no waiting action opens or resolves. */
export function useIsUnread(): (notification: UnreadNotification & { readAt?: string | null }) => boolean {
  const openedIds = useWaitingActions('markNotificationRead').map(({ payload }) => payload.notificationId);
  const resolvedSubjectIds = [
    ...useWaitingActions('markStepRead').map(({ payload }) => payload.documentId),
    ...useWaitingActions('respondToMeeting').map(({ payload }) => payload.meetingId),
    ...useWaitingActions('cancelVehicleRequest').map(({ payload }) => payload.requestId),
    ...useWaitingActions('completeVehicleRequest').map(({ payload }) => payload.requestId),
  ];
  return ({ id, subjectId, readAt }) => !readAt && !openedIds.includes(id) && !resolvedSubjectIds.includes(subjectId);
}

/** The count stops at 100. */
export function useUnreadCount(): number {
  const isUnread = useIsUnread();
  return useQuery(listUnreadNotificationsOptions()).data?.filter(isUnread).length ?? 0;
}

/** Online-only, because a later replay would also mark the notifications that arrived in the meantime. */
export function useMarkAllRead(): () => void {
  const { mutate } = useMutation({ mutationFn: () => markAllNotificationsRead() });
  return () => mutate();
}

/** Return the function that opens a notification's subject, and marks `notificationId` as read if it is given. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enqueueAction = useEnqueueAction();

  // `navigate` would reuse an open screen of the same name, together with the input typed there.
  function pushScreen<Name extends keyof StackRoutes>(name: Name, params: StackRoutes[Name]): void {
    navigation.dispatch(StackActions.push(name, params));
  }

  return ({ kind, subjectId, notificationId }) => {
    if (notificationId) {
      const subject = t(`notifications.kinds.${kind}`);
      void enqueueAction({ type: 'markNotificationRead', payload: { notificationId }, subject });
    }
    switch (getSubjectType(kind)) {
      case 'document':
        return pushScreen('DocumentDetail', { documentId: subjectId });
      case 'meeting':
        return pushScreen('MeetingDetail', { meetingId: subjectId });
      case 'menu':
        return pushScreen('Dining', undefined);
      case 'vehicleRequest':
        return pushScreen('VehicleRequestDetail', { requestId: subjectId });
    }
  };
}
