import type { PersonSummary, VehicleRequestResponse } from '@/services/api/generated';
import type { QueuedAction } from '@/services/offline/actionQueue';

/** A request as the screens show it. `isWaiting` marks a state that the server has not confirmed. */
export interface DisplayedRequest extends VehicleRequestResponse {
  isWaiting?: boolean;
}

interface WaitingChanges {
  cancellations: Pick<QueuedAction<'cancelVehicleRequest'>, 'payload'>[];
  completions: Pick<QueuedAction<'completeVehicleRequest'>, 'payload'>[];
}

/** Return the request that the server will create for `action`. */
export function buildWaitingRequest(
  action: Pick<QueuedAction<'createVehicleRequest'>, 'id' | 'createdAt' | 'payload'>,
  requester: PersonSummary,
): DisplayedRequest {
  return {
    pickupLocation: '',
    ...action.payload,
    id: action.id,
    createdAt: action.createdAt,
    requesterId: requester.id,
    requester,
    state: 'pending',
    vehicleId: null,
    vehicle: null,
    driverId: null,
    driver: null,
    reviewer: null,
    reason: null,
    requeuedAt: null,
    completedAt: null,
    startOdometerKm: null,
    endOdometerKm: null,
    distanceKm: null,
    allowedActions: ['cancel'],
    isWaiting: true,
  };
}

export function applyWaitingChanges(request: DisplayedRequest, changes: WaitingChanges): DisplayedRequest {
  if (changes.cancellations.some(({ payload }) => payload.requestId === request.id)) {
    return { ...request, state: 'cancelled', allowedActions: [], isWaiting: true };
  }
  const readings = changes.completions.find(({ payload }) => payload.requestId === request.id)?.payload.readings;
  if (readings) {
    const distanceKm = readings.endOdometerKm - readings.startOdometerKm;
    return { ...request, ...readings, distanceKm, state: 'completed', allowedActions: [], isWaiting: true };
  }
  return request;
}
