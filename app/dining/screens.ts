import type { ScreenRegistry } from '@/types/navigation';
import type { DiningRoutes } from '@/types/navigation/dining';

import { DiningScreen } from './DiningScreen';

export const diningScreens: ScreenRegistry<DiningRoutes> = { Dining: DiningScreen };
