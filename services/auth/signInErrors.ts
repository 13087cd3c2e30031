import { i18n } from '@/config/i18n';
import { getFailureMessage, type Failure } from '@/services/api/errors';
import { formatWaitTime } from '@/utils/auth/waitTime';

export function getSignInFailureMessage({ code, details }: Failure): string {
  if (code === 'connection_needed') {
    return i18n.t('auth.connectionNeeded');
  }
  if (code === 'invalid_code' && details?.remainingAttemptCount === 0) {
    return i18n.t('auth.lastAttemptFailed');
  }
  if (typeof details?.retryAfterSeconds === 'number') {
    return getFailureMessage({ code, details: { waitTime: formatWaitTime(i18n.t, details.retryAfterSeconds) } });
  }
  return getFailureMessage({ code, details });
}

/** These limits stop new SMS only. An earlier code, or one from `heshu issue-code`, still signs in. */
export function isCodeRequestLimited({ code }: Failure): boolean {
  return code === 'code_limit_reached' || code === 'address_throttled';
}
