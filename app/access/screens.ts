import type { ScreenRegistry } from '@/types/navigation';
import type { AccessRoutes } from '@/types/navigation/access';

export const accessScreens: ScreenRegistry<AccessRoutes> = {};
