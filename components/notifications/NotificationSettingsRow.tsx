import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useHasNotificationPermission } from '@/hooks/notifications/useSystemNotifications';
import { useServices } from '@/hooks/useServices';

export function NotificationSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const { notificationCenter } = useServices();
  const isDenied = useHasNotificationPermission() === false;
  return (
    <ListRow
      icon="notifications-outline"
      title={t('notifications.settings')}
      subtitle={isDenied && t('notifications.disabledHint')}
      subtitleColor="warning"
      value={t(isDenied ? 'notifications.disabled' : 'notifications.enabled')}
      onPress={notificationCenter.openSettings}
    />
  );
}
