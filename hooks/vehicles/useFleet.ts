import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { i18n } from '@/config/i18n';
import {
  createDriver,
  createVehicle,
  updateDriver,
  updateVehicle,
  type DriverUpdate,
  type FleetResponse,
  type VehicleCreate,
} from '@/services/api/generated';
import { getFleetOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { showSuccess } from '@/services/feedback';

function showSavedMessage(): void {
  showSuccess(i18n.t('common.saved'));
}

export function useFleet(): UseQueryResult<FleetResponse> {
  return useQuery(getFleetOptions());
}

/** Update the vehicle with `vehicleId`, or add a new one. */
export function useSaveVehicle(vehicleId: string | undefined): UseMutationResult<unknown, Error, VehicleCreate> {
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (body) =>
      vehicleId ? updateVehicle({ path: { vehicle_id: vehicleId }, body }) : createVehicle({ body }),
    onSuccess: showSavedMessage,
  });
}

export function useSetVehicleActive(): UseMutationResult<unknown, Error, { vehicleId: string; active: boolean }> {
  return useMutation({
    mutationFn: ({ vehicleId, active }) => updateVehicle({ path: { vehicle_id: vehicleId }, body: { active } }),
    onSuccess: showSavedMessage,
  });
}

export function useCreateDriver(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (personId) => createDriver({ body: { personId } }), onSuccess: showSavedMessage });
}

export function useUpdateDriver(): UseMutationResult<unknown, Error, DriverUpdate & { driverId: string }> {
  return useMutation({
    mutationFn: ({ driverId, ...body }) => updateDriver({ path: { driver_id: driverId }, body }),
    onSuccess: showSavedMessage,
  });
}
