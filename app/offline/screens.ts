import type { ScreenRegistry } from '@/types/navigation';
import type { OfflineRoutes } from '@/types/navigation/offline';

import { ActionQueueScreen } from './ActionQueueScreen';

export const offlineScreens: ScreenRegistry<OfflineRoutes> = { ActionQueue: ActionQueueScreen };
