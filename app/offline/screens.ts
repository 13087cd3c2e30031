import type { ScreenRegistry } from '@/types/navigation';
import type { OfflineRoutes } from '@/types/navigation/offline';

export const offlineScreens: ScreenRegistry<OfflineRoutes> = {};
