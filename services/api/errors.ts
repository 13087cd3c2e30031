import { isAxiosError } from 'axios';

import { i18n } from '@/config/i18n';
import type { ErrorResponse } from '@/services/api/generated';
import { DeviceError, type DeviceErrorCode } from '@/services/device/errors';

export type ErrorCode =
  ErrorResponse['code'] | DeviceErrorCode | 'connection_needed' | 'server_unavailable' | 'unknown';

/** The serializable cause of a failure. */
export interface Failure {
  code: ErrorCode;
  details?: ErrorResponse['details'];
}

export function parseFailure(error: unknown): Failure {
  if (error instanceof DeviceError) {
    return { code: error.code };
  }
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) {
    return { code: 'unknown' };
  }
  if (!error.response) {
    return { code: 'connection_needed' };
  }
  // A response without a code comes from a proxy.
  return { code: error.response.data?.code ?? 'server_unavailable', details: error.response.data?.details };
}

/** Return whether the same request can succeed later: it got no response, a 5xx or a proxy's response. */
export function isTransientError(error: unknown): boolean {
  return isAxiosError(error) && (!error.response?.data?.code || error.response.status >= 500);
}

/** Return whether the requested record does not exist, or the user may not see it. */
export function isAccessDenied(error: unknown): boolean {
  return ['forbidden', 'not_found'].includes(parseFailure(error).code);
}

/** Return the user's text for `code`. A code from a newer server gets the generic text. */
export function getFailureMessage({ code, details }: Failure): string {
  return i18n.t([`errors.${code}`, 'errors.unknown'], { replace: details ?? {} });
}

export function getErrorMessage(error: unknown): string {
  return getFailureMessage(parseFailure(error));
}
