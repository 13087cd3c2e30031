import type { ScreenRegistry } from '@/types/navigation';
import type { DiningRoutes } from '@/types/navigation/dining';

import { DinerListScreen } from './DinerListScreen';
import { DiningScreen } from './DiningScreen';
import { MealCountsScreen } from './MealCountsScreen';
import { MenuEditorScreen } from './MenuEditorScreen';

export const diningScreens: ScreenRegistry<DiningRoutes> = {
  Dining: DiningScreen,
  MenuEditor: MenuEditorScreen,
  MealCounts: MealCountsScreen,
  DinerList: DinerListScreen,
};
