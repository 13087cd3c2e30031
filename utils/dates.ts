import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { startOfWeek } from 'date-fns/startOfWeek';

const AGENCY_UTC_OFFSET_MS = 8 * millisecondsInHour;
const ISO_DATE_PATTERN = 'yyyy-MM-dd';

/** An ISO 8601 instant, a `yyyy-MM-dd` day, a `yyyy-MM` month, epoch milliseconds or a Date. */
export type DateInput = string | number | Date;

/**
 * Return a date whose fields are Beijing's. It is a different instant from `input`, so it must not leave this module.
 * A time zone library would call `Intl` for each date, which is slow on Hermes for Android.
 */
function toAgencyFields(input: DateInput): Date {
  return new UTCDateMini(new Date(input).getTime() + AGENCY_UTC_OFFSET_MS);
}

/** Format `input` in Beijing time with a date-fns pattern. */
export function formatAgencyTime(input: DateInput, pattern: string, locale?: Locale): string {
  return format(toAgencyFields(input), pattern, { locale });
}

/** Return the Beijing day as `yyyy-MM-dd`, the format of the API's dates. */
export function toIsoDate(input: DateInput): string {
  return formatAgencyTime(input, ISO_DATE_PATTERN);
}

/** Return the instant that is `hour` hours after the start of the Beijing day that contains `day`. */
export function getInstantAtHour(day: DateInput, hour: number): Date {
  return new Date(Date.parse(toIsoDate(day)) + hour * millisecondsInHour - AGENCY_UTC_OFFSET_MS);
}

export function hasElapsed(instant: string | null | undefined, now: number): boolean {
  return typeof instant === 'string' && Date.parse(instant) < now;
}

/** Return the first full hour after `input`. */
export function getNextFullHour(input: DateInput): Date {
  return getInstantAtHour(input, toAgencyFields(input).getHours() + 1);
}

export function shiftIsoDate(input: DateInput, dayCount: number): string {
  return format(addDays(toAgencyFields(input), dayCount), ISO_DATE_PATTERN);
}

/** Return the Beijing month that is `monthCount` months after `input`, as `yyyy-MM`. */
export function shiftIsoMonth(input: DateInput, monthCount: number): string {
  return format(addMonths(toAgencyFields(input), monthCount), 'yyyy-MM');
}

/** Return the last day of the month that contains `input`. */
export function getMonthEnd(input: DateInput): string {
  return format(endOfMonth(toAgencyFields(input)), ISO_DATE_PATTERN);
}

/** Return the Monday of the week that contains `input`. */
export function getWeekStart(input: DateInput): string {
  return format(startOfWeek(toAgencyFields(input), { weekStartsOn: 1 }), ISO_DATE_PATTERN);
}

/** Return Monday to Sunday of the week that contains `input`. */
export function getWeekDates(input: DateInput): string[] {
  const monday = getWeekStart(input);
  return Array.from({ length: 7 }, (_, index) => shiftIsoDate(monday, index));
}

/** Return the number of calendar days from `now` to `input`: 0 for today, 1 for tomorrow. */
export function getDayOffset(input: DateInput, now: DateInput): number {
  return differenceInCalendarDays(toAgencyFields(input), toAgencyFields(now));
}
