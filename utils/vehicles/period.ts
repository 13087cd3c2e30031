import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

export const MAX_REQUEST_DAYS = 30;
const DEFAULT_DURATION_MS = 2 * millisecondsInHour;

/** ISO 8601 instants. */
export interface Period {
  startAt: string;
  endAt: string;
}

/** Check the server's rules for a period in the form, because a queued request would be rejected only later. */
export function findPeriodError(period: Period, now: number): 'endBeforeStart' | 'ended' | 'tooLong' | null {
  const durationMs = getDurationMs(period);
  if (durationMs <= 0) {
    return 'endBeforeStart';
  }
  if (Date.parse(period.endAt) <= now) {
    return 'ended';
  }
  return durationMs > MAX_REQUEST_DAYS * millisecondsInDay ? 'tooLong' : null;
}

/** Return the end that keeps the period's duration at `newStartAt`. An incomplete period gets the default one. */
export function getShiftedEnd({ startAt, endAt }: Partial<Period>, newStartAt: string): string {
  const durationMs = startAt && endAt ? getDurationMs({ startAt, endAt }) : 0;
  return new Date(Date.parse(newStartAt) + (durationMs > 0 ? durationMs : DEFAULT_DURATION_MS)).toISOString();
}

function getDurationMs({ startAt, endAt }: Period): number {
  return Date.parse(endAt) - Date.parse(startAt);
}
