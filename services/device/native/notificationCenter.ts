import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationCenter, NotificationTarget } from '@/services/device/types';

const CHANNEL_ID = 'tasks';

async function enableNotifications(channelName: string): Promise<void> {
  // Android shows its permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name: channelName, importance });
  }
  // `status` is of no use here, because Android reports `denied` before the first prompt.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) {
    await Notifications.requestPermissionsAsync();
  }
}

function subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
  function reportTap(response: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this tap again.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data as NotificationTarget);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    reportTap(launchResponse);
  }
  return () => subscription.remove();
}

/** Local notifications only. Remote push on Android needs Google's services, which most users' phones lack. */
export function createNotificationCenter(): NotificationCenter {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    enableNotifications,
    openSettings,
    subscribeToTaps,
    async scheduleNotification({ id, body, target, triggerAt }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { body, data: target, sound: true },
        trigger: triggerAt
          ? { channelId: CHANNEL_ID, type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerAt }
          : { channelId: CHANNEL_ID },
      });
    },
    async removeNotification(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async removeAllNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
    },
  };
}
