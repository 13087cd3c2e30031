import { getMonthEnd, shiftIsoMonth, toIsoDate, type DateInput } from '@/utils/dates';

export const LOG_PERIODS = ['all', 'today', 'thisMonth', 'lastMonth'] as const;

export type LogPeriod = (typeof LOG_PERIODS)[number];

/** Inclusive Beijing days as `yyyy-MM-dd`. */
export interface DateRange {
  startDate?: string | null;
  endDate?: string | null;
}

export function getDayRange(day: DateInput): DateRange {
  return { startDate: toIsoDate(day), endDate: toIsoDate(day) };
}

export function getPeriodRange(period: LogPeriod, now: DateInput): DateRange {
  switch (period) {
    case 'all':
      return { startDate: undefined, endDate: undefined };
    case 'today':
      return getDayRange(now);
    case 'thisMonth':
      return getMonthRange(shiftIsoMonth(now, 0));
    case 'lastMonth':
      return getMonthRange(shiftIsoMonth(now, -1));
  }
}

/** Return the period whose range equals `range`, if there is one. */
export function findPeriod(range: DateRange, now: DateInput): LogPeriod | undefined {
  return LOG_PERIODS.find((period) => {
    const { startDate, endDate } = getPeriodRange(period, now);
    return startDate === range.startDate && endDate === range.endDate;
  });
}

function getMonthRange(month: string): DateRange {
  return { startDate: `${month}-01`, endDate: getMonthEnd(month) };
}
