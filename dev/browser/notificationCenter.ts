import type { NotificationCenter, NotificationTarget } from '@/services/device/types';

import { recordDeviceCall } from './deviceCalls';

declare global {
  interface Window {
    /** Simulates a tap on a notification, from the console or an end-to-end test. */
    tapNotification?: (target: NotificationTarget) => void;
    /** Set before the app starts, it simulates a launch by a tap. */
    launchNotification?: NotificationTarget;
  }
}

export const notificationCenter: NotificationCenter = {
  hasPermission: async () => true,
  enableNotifications: async (channelName) => recordDeviceCall('enableNotifications', channelName),
  openSettings: async () => recordDeviceCall('openSettings'),
  scheduleNotification: async (notification) => recordDeviceCall('scheduleNotification', notification),
  removeNotification: async (id) => recordDeviceCall('removeNotification', id),
  removeAllNotifications: async () => recordDeviceCall('removeAllNotifications'),
  subscribeToTaps(listener) {
    window.tapNotification = listener;
    if (window.launchNotification) {
      listener(window.launchNotification);
      delete window.launchNotification;
    }
    return () => delete window.tapNotification;
  },
};
