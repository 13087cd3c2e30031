import type { ScreenRegistry } from '@/types/navigation';
import type { VehiclesRoutes } from '@/types/navigation/vehicles';

import { DriverAssignmentsScreen } from './DriverAssignmentsScreen';
import { FleetScreen } from './FleetScreen';
import { VehicleCalendarScreen } from './VehicleCalendarScreen';
import { VehicleReassignmentScreen } from './VehicleReassignmentScreen';
import { VehicleRequestDetailScreen } from './VehicleRequestDetailScreen';
import { VehicleRequestFormScreen } from './VehicleRequestFormScreen';
import { VehicleRequestsScreen } from './VehicleRequestsScreen';
import { VehicleReviewQueueScreen } from './VehicleReviewQueueScreen';
import { VehicleUsageScreen } from './VehicleUsageScreen';

export const vehiclesScreens: ScreenRegistry<VehiclesRoutes> = {
  VehicleRequests: VehicleRequestsScreen,
  VehicleRequestForm: VehicleRequestFormScreen,
  VehicleRequestDetail: VehicleRequestDetailScreen,
  DriverAssignments: DriverAssignmentsScreen,
  VehicleReviewQueue: VehicleReviewQueueScreen,
  VehicleReassignment: VehicleReassignmentScreen,
  VehicleCalendar: VehicleCalendarScreen,
  VehicleUsage: VehicleUsageScreen,
  Fleet: FleetScreen,
};
