import type { ScreenRegistry } from '@/types/navigation';
import type { NotificationsRoutes } from '@/types/navigation/notifications';

import { NotificationListScreen } from './NotificationListScreen';

export const notificationsScreens: ScreenRegistry<NotificationsRoutes> = { NotificationList: NotificationListScreen };
