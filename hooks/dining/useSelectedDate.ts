import { useState } from 'react';

import { getWeekStart, toIsoDate } from '@/utils/dates';

/**
 * The state of a `WeekStrip` above a list that starts at the selected day. A step to another week selects its Monday,
 * or today in the current week, so the list omits none of that week's remaining days.
 */
export function useSelectedDate(): [string, (date: string) => void] {
  const [selectedDate, setSelectedDate] = useState(() => toIsoDate(Date.now()));

  function selectDate(date: string): void {
    const monday = getWeekStart(date);
    const today = toIsoDate(Date.now());
    if (monday === getWeekStart(selectedDate)) {
      setSelectedDate(date);
    } else {
      setSelectedDate(monday === getWeekStart(today) ? today : monday);
    }
  }

  return [selectedDate, selectDate];
}
