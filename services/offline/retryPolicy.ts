import { isAxiosError } from 'axios';

import { isTransientError, parseFailure } from '@/services/api/errors';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
const UNAVAILABLE_STATUS_CODES = [502, 503, 504];

/** An upload has a long overall timeout, which would hold up the queue on a connection that has stopped responding. */
export const UPLOAD_STALL_TIMEOUT_MS = 90_000;

/** Bounds how long one request that always fails on the server can hold up the actions behind it. */
export const MAX_SERVER_ERROR_COUNT = 5;

/**
 * - `unavailable`: no action could have been delivered, so it is retried without limit.
 * - `serverError`: the cause may be this action, so it is retried up to `MAX_SERVER_ERROR_COUNT` times.
 * - `rejection`: a retry would give the same result.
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

export function getRetryDelayMs(retryCount: number): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
}
