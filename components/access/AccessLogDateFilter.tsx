import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeSheet, DISMISSAL_DELAY_MS, FilterButton, OptionSheet } from '@/components/ui';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import {
  findPeriod,
  getDayRange,
  getPeriodRange,
  LOG_PERIODS,
  type DateRange,
  type LogPeriod,
} from '@/utils/access/logPeriods';

const LABEL_KEYS = {
  all: 'common.filters.allDates',
  today: 'dates.today',
  thisMonth: 'access.log.thisMonth',
  lastMonth: 'access.log.lastMonth',
  otherDay: 'access.log.otherDay',
} as const;

interface AccessLogDateFilterProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** Selects one day, one month or all dates. */
export function AccessLogDateFilter({ range, onChange }: AccessLogDateFilterProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const now = useNow();
  const [openSheet, setOpenSheet] = useState<'periods' | 'day' | null>(null);
  const selectedOption = findPeriod(range, now) ?? 'otherDay';
  const firstDay = range.startDate ?? now;

  function selectOption(option: LogPeriod | 'otherDay'): void {
    if (option === 'otherDay') {
      setTimeout(() => setOpenSheet('day'), DISMISSAL_DELAY_MS);
    } else {
      onChange(getPeriodRange(option, now));
    }
  }

  return (
    <>
      <FilterButton
        label={selectedOption === 'otherDay' ? formatDay(firstDay) : t(LABEL_KEYS[selectedOption])}
        onPress={() => setOpenSheet('periods')}
      />
      {openSheet === 'periods' && (
        <OptionSheet
          title={t('common.filters.byDate')}
          options={[...LOG_PERIODS, 'otherDay' as const].map((value) => ({ value, label: t(LABEL_KEYS[value]) }))}
          value={selectedOption}
          onChange={selectOption}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'day' && (
        <DateTimeSheet
          title={t('access.log.chooseDay')}
          mode="date"
          initialValue={new Date(firstDay)}
          onConfirm={(day) => onChange(getDayRange(day))}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
