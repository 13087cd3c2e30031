import type { ScreenRegistry } from '@/types/navigation';
import type { NotificationsRoutes } from '@/types/navigation/notifications';

export const notificationsScreens: ScreenRegistry<NotificationsRoutes> = {};
