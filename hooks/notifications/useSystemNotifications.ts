import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenNotification } from '@/hooks/notifications/useNotifications';
import { useServices } from '@/hooks/useServices';

/** Ask for the notification permission, and open the subject of each tapped notification. */
export function useSystemNotifications(): void {
  const { t } = useTranslation();
  const { notificationCenter } = useServices();
  const openNotification = useEffectEvent(useOpenNotification());
  const channelName = t('notifications.channelName');

  useEffect(() => void notificationCenter.enableNotifications(channelName), [notificationCenter, channelName]);
  useEffect(() => notificationCenter.subscribeToTaps((target) => openNotification(target)), [notificationCenter]);
}

/** Undefined until it is known. It is read again when the app returns from the system's settings. */
export function useHasNotificationPermission(): boolean | undefined {
  const { notificationCenter } = useServices();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notificationCenter.hasPermission(),
    networkMode: 'always',
  }).data;
}
