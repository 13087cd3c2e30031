import {
  cancelVehicleRequest,
  completeVehicleRequest,
  createVehicleRequest,
  type OdometerReadings,
  type VehicleRequestCreate,
} from '@/services/api/generated';
import type { ActionContext } from '@/services/offline/actionTypes';

export const vehicleActions = {
  createVehicleRequest: (fields: Omit<VehicleRequestCreate, 'id'>, { actionId, requestOptions }: ActionContext) =>
    createVehicleRequest({ ...requestOptions, body: { ...fields, id: actionId } }),

  cancelVehicleRequest: ({ requestId }: { requestId: string }, { requestOptions }: ActionContext) =>
    cancelVehicleRequest({ ...requestOptions, path: { request_id: requestId } }),

  completeVehicleRequest: (
    { requestId, readings }: { requestId: string; readings: OdometerReadings },
    { requestOptions }: ActionContext,
  ) => completeVehicleRequest({ ...requestOptions, path: { request_id: requestId }, body: readings }),
};
