import { isAxiosError } from 'axios';

import { isTransientError, parseFailure, type ErrorCode } from '@/services/api/errors';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
const UNAVAILABLE_STATUS_CODES = [502, 503, 504];
const RETRYABLE_REJECTION_CODES: ErrorCode[] = [
  'database_unavailable',
  'internal_error',
  'server_unavailable',
  'storage_full',
  'unknown',
  // A role can be granted, a person reactivated, a cutoff postponed and a departure time reached.
  'forbidden',
  'person_inactive',
  'cutoff_passed',
  'vehicle_request_not_started',
];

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
export function isRetryableRejection(code: ErrorCode): boolean {
  return RETRYABLE_REJECTION_CODES.includes(code);
}

export function getRetryDelayMs(retryCount: number): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
}
