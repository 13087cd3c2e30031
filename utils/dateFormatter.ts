import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';
import type { TFunction } from 'i18next';

import { formatAgencyTime, getDayOffset, type DateInput } from '@/utils/dates';

/** Formats in Beijing time, whatever the phone's time zone. */
export interface DateFormatter {
  /** With a date-fns pattern. */
  formatPattern(input: DateInput, pattern: string): string;
  /** 15:00 */
  formatClockTime(input: DateInput): string;
  /** 15:00:42 */
  formatTimeWithSeconds(input: DateInput): string;
  /** 1月11日, or 2026/12/28 in another year */
  formatDay(input: DateInput): string;
  /** 2027年1月11日 */
  formatFullDay(input: DateInput): string;
  /** 2027年1月 */
  formatMonth(input: DateInput): string;
  /** 周一 */
  formatWeekday(input: DateInput): string;
  /** 1月11日（周一） */
  formatDayWithWeekday(input: DateInput): string;
  /** 1月11日 15:00 */
  formatDayAndTime(input: DateInput): string;
  /** 1月11日（周一）15:00 */
  formatDayWithWeekdayAndTime(input: DateInput): string;
  /** 今天, 明天 or 昨天; null for any other day. */
  getRelativeDayName(input: DateInput): string | null;
  /** 今天, or 1月15日 */
  formatRelativeDay(input: DateInput): string;
  /** 今天 15:00, or 1月15日 15:00 */
  formatInstant(input: DateInput): string;
}

export function createDateFormatter(t: TFunction, language: string): DateFormatter {
  const locale = language === 'en' ? enUS : zhCN;
  const formatPattern = (input: DateInput, pattern: string): string => formatAgencyTime(input, pattern, locale);

  const formatter: DateFormatter = {
    formatPattern,
    formatClockTime: (input) => formatPattern(input, 'HH:mm'),
    formatTimeWithSeconds: (input) => formatPattern(input, 'HH:mm:ss'),
    formatDay(input) {
      const isCurrentYear = formatPattern(input, 'yyyy') === formatPattern(Date.now(), 'yyyy');
      return formatPattern(input, t(isCurrentYear ? 'dates.dayPattern' : 'dates.otherYearDayPattern'));
    },
    formatFullDay: (input) => formatPattern(input, t('dates.fullDayPattern')),
    formatMonth: (input) => formatPattern(input, t('dates.monthPattern')),
    formatWeekday: (input) => formatPattern(input, 'EEE'),
    formatDayWithWeekday: (input) =>
      t('dates.dayWithWeekday', { day: formatter.formatDay(input), weekday: formatter.formatWeekday(input) }),
    formatDayAndTime: (input) => `${formatter.formatDay(input)} ${formatter.formatClockTime(input)}`,
    formatDayWithWeekdayAndTime: (input) =>
      t('dates.dayAndTime', { day: formatter.formatDayWithWeekday(input), time: formatter.formatClockTime(input) }),
    getRelativeDayName(input) {
      const key = (['yesterday', 'today', 'tomorrow'] as const)[getDayOffset(input, Date.now()) + 1];
      return key ? t(`dates.${key}`) : null;
    },
    formatRelativeDay: (input) => formatter.getRelativeDayName(input) ?? formatter.formatDay(input),
    formatInstant: (input) => `${formatter.formatRelativeDay(input)} ${formatter.formatClockTime(input)}`,
  };
  return formatter;
}
