import type { VehicleErrorCode } from '@/services/api/generated';

export const vehicles = {};

export const vehiclesErrors = { vehicle_overlap: '', driver_overlap: '', insufficient_seats: '' } satisfies Record<
  VehicleErrorCode,
  string
>;

/** The name of each queued action. */
export const vehiclesActionNames = {};
