import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { i18n } from '@/config/i18n';
import type {
  CreateDriverData,
  CreateVehicleData,
  DriverResponse,
  FleetResponse,
  Options,
  UpdateDriverData,
  UpdateVehicleData,
  VehicleResponse,
} from '@/services/api/generated';
import {
  createDriverMutation,
  createVehicleMutation,
  getFleetOptions,
  updateDriverMutation,
  updateVehicleMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showSuccess } from '@/services/feedback';

const showSaved = (): void => showSuccess(i18n.t('common.saved'));

export function useFleet(): UseQueryResult<FleetResponse> {
  return useQuery(getFleetOptions());
}

export function useCreateVehicle(): UseMutationResult<VehicleResponse, Error, Options<CreateVehicleData>> {
  return useMutation({ ...createVehicleMutation(), onSuccess: showSaved });
}

export function useUpdateVehicle(): UseMutationResult<VehicleResponse, Error, Options<UpdateVehicleData>> {
  return useMutation({ ...updateVehicleMutation(), onSuccess: showSaved });
}

export function useCreateDriver(): UseMutationResult<DriverResponse, Error, Options<CreateDriverData>> {
  return useMutation({ ...createDriverMutation(), onSuccess: showSaved });
}

export function useUpdateDriver(): UseMutationResult<DriverResponse, Error, Options<UpdateDriverData>> {
  return useMutation({ ...updateDriverMutation(), onSuccess: showSaved });
}
