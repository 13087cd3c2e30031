import type { ScreenRegistry } from '@/types/navigation';
import type { PersonnelRoutes } from '@/types/navigation/personnel';

export const personnelScreens: ScreenRegistry<PersonnelRoutes> = {};
