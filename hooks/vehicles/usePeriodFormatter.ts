import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/useDateFormatter';
import { getDayOffset, type DateInput } from '@/utils/dates';
import { preventDateWrapping } from '@/utils/text';
import type { Period } from '@/utils/vehicles/period';

interface PeriodFormatter {
  /** 09:00–11:00. An instant that is not on `day` gets its date, which stays on its line: 20:00 – 1月13日 08:00. */
  formatTimeRange(period: Period, day: DateInput): string;
  /** 1月12日（周二）09:00–11:00 */
  formatPeriod(period: Period): string;
}

export function usePeriodFormatter(): PeriodFormatter {
  const { t } = useTranslation();
  const { formatClockTime, formatDayAndTime, formatDayWithWeekday } = useDateFormatter();

  function formatTimeRange({ startAt, endAt }: Period, day: DateInput): string {
    const bounds = [startAt, endAt];
    const isOnDay = (instant: string): boolean => getDayOffset(instant, day) === 0;
    return bounds
      .map((instant) => (isOnDay(instant) ? formatClockTime(instant) : preventDateWrapping(formatDayAndTime(instant))))
      .join(bounds.every(isOnDay) ? '–' : ' – ');
  }

  return {
    formatTimeRange,
    formatPeriod: (period) =>
      t('dates.dayAndTime', {
        day: formatDayWithWeekday(period.startAt),
        time: formatTimeRange(period, period.startAt),
      }),
  };
}
