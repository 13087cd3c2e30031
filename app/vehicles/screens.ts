import type { ScreenRegistry } from '@/types/navigation';
import type { VehiclesRoutes } from '@/types/navigation/vehicles';

export const vehiclesScreens: ScreenRegistry<VehiclesRoutes> = {};
