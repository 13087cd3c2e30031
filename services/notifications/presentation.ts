import type { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { i18n } from '@/config/i18n';
import { acknowledgeNotifications, type UnreadNotification } from '@/services/api/generated';
import type { DeviceServices, LocalNotification } from '@/services/device/types';
import { readJson, writeJson } from '@/services/jsonStorage';

const KNOWN_IDS_KEY = 'knownNotificationIds';
/** After a long absence only the newest few make a sound. The rest are in the list. */
const MAX_PRESENTED_COUNT = 5;

/** The text names only the kind of task, because the lock screen shows it. */
function createLocalNotification({ id, kind, subjectId }: UnreadNotification): LocalNotification {
  const body = i18n.t(`notifications.kinds.${kind}`);
  return { id, body, target: { kind, subjectId, notificationId: id }, triggerAt: null };
}

/** Present the unread notifications that are new to this phone, and dismiss those that are no longer unread. */
export async function presentNotifications(
  { notificationCenter, recordStorage }: DeviceServices,
  queryClient: QueryClient,
  unreadNotifications: UnreadNotification[],
): Promise<void> {
  const knownIds = (await readJson<string[]>(recordStorage, KNOWN_IDS_KEY)) ?? [];
  const unreadIds = unreadNotifications.map(({ id }) => id);
  const newNotifications = unreadNotifications.filter(({ id }) => !knownIds.includes(id));
  const resolvedIds = knownIds.filter((id) => !unreadIds.includes(id));
  if (newNotifications.length === 0 && resolvedIds.length === 0) {
    return;
  }
  if (await notificationCenter.hasPermission()) {
    for (const notification of newNotifications.slice(0, MAX_PRESENTED_COUNT).reverse()) {
      await notificationCenter.scheduleNotification(createLocalNotification(notification));
    }
  }
  for (const id of resolvedIds) {
    await notificationCenter.removeNotification(id);
  }
  await writeJson(recordStorage, KNOWN_IDS_KEY, unreadIds);
  // Each of these changes reflects a change to a document, a meeting or a trip.
  void queryClient.invalidateQueries({}, { cancelRefetch: false });
}

/** Tell the server which notifications the user can have seen, so that it sends no SMS about them. */
export async function acknowledgeVisibleNotifications(
  { notificationCenter }: DeviceServices,
  unreadNotifications: UnreadNotification[],
): Promise<void> {
  const notificationIds = unreadNotifications.filter(({ fetchedAt }) => !fetchedAt).map(({ id }) => id);
  const areVisible = AppState.currentState === 'active' || (await notificationCenter.hasPermission());
  if (areVisible && notificationIds.length > 0) {
    await acknowledgeNotifications({ body: { notificationIds } });
  }
}
