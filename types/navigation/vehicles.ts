import type { VehicleRequestCreate, VehicleRequestTab } from '@/services/api/generated';

export type FleetTab = 'vehicles' | 'drivers';

export type VehiclesRoutes = {
  VehicleRequests: { tab: VehicleRequestTab } | undefined;
  VehicleRequestForm: { initialValues: Partial<VehicleRequestCreate> } | undefined;
  VehicleRequestDetail: { requestId: string };
  DriverAssignments: undefined;
  VehicleReviewQueue: { tab: VehicleRequestTab } | undefined;
  VehicleReassignment: { requestId: string };
  VehicleCalendar: undefined;
  VehicleUsage: undefined;
  Fleet: { tab: FleetTab } | undefined;
};
