import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A fixed offset, because time zone names depend on `Intl`, which differs between Hermes platforms. */
const AGENCY_UTC_OFFSET = '+08:00';

/** An ISO 8601 instant, a `yyyy-MM-dd` day, a `yyyy-MM` month, epoch milliseconds or a Date. */
export type DateInput = string | number | Date;

/** Return a date whose fields, and date-fns arithmetic, are in Beijing time. */
export function toAgencyTime(input: DateInput): TZDate {
  return new TZDate(new Date(input).getTime(), AGENCY_UTC_OFFSET);
}

/** Return the Beijing day as `yyyy-MM-dd`, the format of the API's dates. */
export function toIsoDate(input: DateInput): string {
  return format(toAgencyTime(input), 'yyyy-MM-dd');
}

export function shiftIsoDate(input: DateInput, dayCount: number): string {
  return toIsoDate(addDays(toAgencyTime(input), dayCount));
}

/** Return the Beijing month that is `monthCount` months after `input`, as `yyyy-MM`. */
export function shiftIsoMonth(input: DateInput, monthCount: number): string {
  return format(addMonths(toAgencyTime(input), monthCount), 'yyyy-MM');
}

/** Return the Monday of the week that contains `input`. */
export function getWeekStart(input: DateInput): string {
  return toIsoDate(startOfWeek(toAgencyTime(input), { weekStartsOn: 1 }));
}

/** Return Monday to Sunday of the week that contains `input`. */
export function getWeekDates(input: DateInput): string[] {
  const monday = getWeekStart(input);
  return Array.from({ length: 7 }, (_, index) => shiftIsoDate(monday, index));
}

/** Return the number of calendar days from `now` to `input`: 0 for today, 1 for tomorrow. */
export function getDayOffset(input: DateInput, now: DateInput): number {
  return differenceInCalendarDays(toAgencyTime(input), toAgencyTime(now));
}
