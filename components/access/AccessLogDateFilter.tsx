import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, DateTimeSheet, FilterButton } from '@/components/ui';
import type { AccessEventFilter } from '@/hooks/access/useAccessEvents';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { getMonthEnd, shiftIsoMonth, toIsoDate, type DateInput } from '@/utils/dates';

type DateRange = Pick<AccessEventFilter, 'startDate' | 'endDate'>;

interface AccessLogDateFilterProps extends DateRange {
  onChange: (range: DateRange) => void;
}

/** Selects one day, one month or all dates. */
export function AccessLogDateFilter({ startDate, endDate, onChange }: AccessLogDateFilterProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatMonth } = useDateFormatter();
  const [openSheet, setOpenSheet] = useState<'periods' | 'day' | null>(null);
  const formatPeriod = startDate === endDate ? formatDay : formatMonth;
  const selectAllDates = (): void => onChange({ startDate: undefined, endDate: undefined });
  const selectDay = (day: DateInput): void => onChange({ startDate: toIsoDate(day), endDate: toIsoDate(day) });

  function selectMonth(monthOffset: number): void {
    const firstDay = `${shiftIsoMonth(Date.now(), monthOffset)}-01`;
    onChange({ startDate: firstDay, endDate: getMonthEnd(firstDay) });
  }

  return (
    <>
      <FilterButton
        label={startDate ? formatPeriod(startDate) : t('common.filters.allDates')}
        onPress={() => setOpenSheet('periods')}
      />
      {openSheet === 'periods' && (
        <ActionSheet
          title={t('common.filters.byDate')}
          onClose={() => setOpenSheet(null)}
          actions={[
            { icon: 'infinite-outline', label: t('common.filters.allDates'), onPress: selectAllDates },
            { icon: 'today-outline', label: t('dates.today'), onPress: () => selectDay(Date.now()) },
            { icon: 'calendar-outline', label: t('access.log.thisMonth'), onPress: () => selectMonth(0) },
            { icon: 'calendar-clear-outline', label: t('access.log.lastMonth'), onPress: () => selectMonth(-1) },
            { icon: 'calendar-number-outline', label: t('access.log.chooseDay'), onPress: () => setOpenSheet('day') },
          ]}
        />
      )}
      {openSheet === 'day' && (
        <DateTimeSheet
          title={t('access.log.chooseDay')}
          mode="date"
          initialValue={startDate ? new Date(startDate) : new Date()}
          onConfirm={selectDay}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
