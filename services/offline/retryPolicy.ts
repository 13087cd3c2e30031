import { isAxiosError } from 'axios';

import { isTransientError, parseFailure, type ErrorCode, type Failure } from '@/services/api/errors';
import { toIsoDate, type DateInput } from '@/utils/dates';

import type { ActionType } from './actions';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
const UNAVAILABLE_STATUS_CODES = [502, 503, 504];
const RETRYABLE_REJECTION_CODES: ErrorCode[] = [
  'database_unavailable',
  'internal_error',
  'server_unavailable',
  'storage_full',
  'unknown',
  // A person can be reactivated, and a departure time reached.
  'person_inactive',
  'vehicle_request_not_started',
];
/** Only these depend on a role, which can be granted. The other actions depend on who the person is. */
const ROLE_DEPENDENT_ACTION_TYPES: ActionType[] = ['cancelVehicleRequest', 'completeVehicleRequest'];

/** An upload has a long overall timeout, which would hold up the queue on a connection that has stopped responding. */
export const UPLOAD_STALL_TIMEOUT_MS = 90_000;

/** Bounds how long one request that always fails on the server can hold up the actions behind it. */
export const MAX_SERVER_ERROR_COUNT = 5;

/**
 * - `unavailable`: no action could have been delivered, so it is retried without limit.
 * - `serverError`: the cause may be this action, so it is retried up to `MAX_SERVER_ERROR_COUNT` times.
 * - `rejection`: an immediate retry would give the same result.
 */
export function classifyError(error: unknown): 'unavailable' | 'serverError' | 'rejection' {
  if (!isAxiosError(error)) {
    return 'rejection';
  }
  const isUnreachable = !error.response || UNAVAILABLE_STATUS_CODES.includes(error.response.status);
  if (isUnreachable || parseFailure(error).code === 'unauthenticated') {
    return 'unavailable';
  }
  return isTransientError(error) ? 'serverError' : 'rejection';
}

/** Return whether the cause of a rejection can end, so that the unchanged action is accepted later. */
export function isRetryableRejection(actionType: ActionType, { code, details }: Failure, now: DateInput): boolean {
  switch (code) {
    case 'cutoff_passed':
      // A cutoff can be postponed until the day of the meal ends.
      return typeof details?.menuDate === 'string' && details.menuDate >= toIsoDate(now);
    case 'forbidden':
      return ROLE_DEPENDENT_ACTION_TYPES.includes(actionType);
    default:
      return RETRYABLE_REJECTION_CODES.includes(code);
  }
}

export function getRetryDelayMs(retryCount: number): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
}
