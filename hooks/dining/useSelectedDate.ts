import { useState } from 'react';

import { getWeekDates, toIsoDate } from '@/utils/dates';

/**
 * The state of a `WeekStrip` above a list that starts at the selected day. A step to another week selects its Monday,
 * or today in the current week, so the list omits none of that week's remaining days.
 */
export function useSelectedDate(): [string, (date: string) => void] {
  const [selectedDate, setSelectedDate] = useState(() => toIsoDate(Date.now()));

  function selectDate(date: string): void {
    const weekDates = getWeekDates(date);
    const [monday = date] = weekDates;
    const today = toIsoDate(Date.now());
    if (weekDates.includes(selectedDate)) {
      setSelectedDate(date);
    } else {
      setSelectedDate(weekDates.includes(today) ? today : monday);
    }
  }

  return [selectedDate, selectDate];
}
