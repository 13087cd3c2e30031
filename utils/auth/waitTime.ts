import type { TFunction } from 'i18next';

/** Round up to whole seconds, minutes or hours, so that a retry after the stated time is never too early. */
export function formatWaitTime(t: TFunction, seconds: number): string {
  if (seconds <= 60) {
    return t('auth.waitTime.seconds', { seconds });
  }
  const minutes = Math.ceil(seconds / 60);
  if (minutes <= 60) {
    return t('auth.waitTime.minutes', { minutes });
  }
  return t('auth.waitTime.hours', { hours: Math.ceil(minutes / 60) });
}
