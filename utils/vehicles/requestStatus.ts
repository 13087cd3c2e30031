import type { VehicleRequestState } from '@/services/api/generated';

import type { Period } from './period';

export type RequestStatus = VehicleRequestState | 'expired' | 'inProgress' | 'awaitingReadings';

/** Return the request's state, refined by the position of `now` in its period. */
export function getRequestStatus(request: Period & { state: VehicleRequestState }, now: number): RequestStatus {
  const hasEnded = Date.parse(request.endAt) <= now;
  if (request.state === 'pending' && hasEnded) {
    return 'expired';
  }
  if (request.state === 'approved' && Date.parse(request.startAt) <= now) {
    return hasEnded ? 'awaitingReadings' : 'inProgress';
  }
  return request.state;
}
