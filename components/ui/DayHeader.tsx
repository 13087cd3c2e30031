import type { ReactElement, ReactNode } from 'react';

import { useDateFormatter } from '@/hooks/useDateFormatter';

import { SectionHeader } from './SectionHeader';

/** The header of one day in a list: "今天 1月11日" or "周三 1月13日". */
export function DayHeader({ date, trailing }: { date: string; trailing?: ReactNode }): ReactElement {
  const { formatDay, formatWeekday, getRelativeDayName } = useDateFormatter();
  return (
    <SectionHeader
      title={getRelativeDayName(date) ?? formatWeekday(date)}
      subtitle={formatDay(date)}
      trailing={trailing}
    />
  );
}
