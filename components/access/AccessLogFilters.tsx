import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PersonPicker } from '@/components/people/PersonPicker';
import { ActionSheet, ChipTabs, DateTimeSheet, FilterButton, OptionSheet, Row } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDayEventCounts, type AccessEventFilter } from '@/hooks/access/useAccessEvents';
import { useDoors } from '@/hooks/access/useDoors';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { toAgencyTime, toIsoDate, type DateInput } from '@/utils/dates';

interface FilterProps {
  filter: AccessEventFilter;
  /** Receives only the changed fields. */
  onChange: (changes: AccessEventFilter) => void;
}

export function AccessLogFilters({ filter, onChange }: FilterProps): ReactElement {
  return (
    <>
      <ResultFilter filter={filter} onChange={onChange} />
      <Row isJustified style={styles.buttons}>
        <DateFilter filter={filter} onChange={onChange} />
        <PersonFilter filter={filter} onChange={onChange} />
        <DoorFilter filter={filter} onChange={onChange} />
      </Row>
    </>
  );
}

/** While no date is chosen, the last tab shows the number of today's denials. */
function ResultFilter({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const { data: todayCounts } = useDayEventCounts(toIsoDate(useNow()), filter);
  const count = filter.startDate ? 0 : todayCounts?.deniedCount;
  return (
    <ChipTabs
      options={[
        { value: 'all', label: t('access.results.all') },
        { value: 'allowed', label: t('access.results.allowed') },
        { value: 'denied', label: count ? t('access.log.deniedTab', { count }) : t('access.results.denied') },
      ]}
      value={filter.result ?? 'all'}
      onChange={(tab) => onChange({ result: tab === 'all' ? undefined : tab })}
    />
  );
}

function DateFilter({ filter: { startDate, endDate }, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatMonth } = useDateFormatter();
  const [openSheet, setOpenSheet] = useState<'periods' | 'day' | null>(null);
  const formatPeriod = startDate === endDate ? formatDay : formatMonth;
  const selectAllDates = (): void => onChange({ startDate: undefined, endDate: undefined });
  const selectDay = (day: DateInput): void => onChange({ startDate: toIsoDate(day), endDate: toIsoDate(day) });

  function selectMonth(monthsAgo: number): void {
    const day = subMonths(toAgencyTime(Date.now()), monthsAgo);
    onChange({ startDate: toIsoDate(startOfMonth(day)), endDate: toIsoDate(endOfMonth(day)) });
  }

  return (
    <>
      <FilterButton
        label={startDate ? formatPeriod(startDate) : t('access.log.allDates')}
        onPress={() => setOpenSheet('periods')}
      />
      {openSheet === 'periods' && (
        <ActionSheet
          title={t('access.log.date')}
          onClose={() => setOpenSheet(null)}
          actions={[
            { icon: 'infinite-outline', label: t('access.log.allDates'), onPress: selectAllDates },
            { icon: 'today-outline', label: t('dates.today'), onPress: () => selectDay(Date.now()) },
            { icon: 'calendar-outline', label: t('access.log.thisMonth'), onPress: () => selectMonth(0) },
            { icon: 'calendar-clear-outline', label: t('access.log.lastMonth'), onPress: () => selectMonth(1) },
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

function PersonFilter({ filter: { personId }, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = useDirectory().data?.people.find(({ id }) => id === personId)?.name ?? t('access.log.person');
  return (
    <>
      {personId ? (
        <FilterButton
          icon="close-circle"
          label={name}
          accessibilityLabel={t('access.log.clearPerson', { name })}
          onPress={() => onChange({ personId: undefined })}
        />
      ) : (
        <FilterButton label={t('access.log.allPeople')} onPress={() => setIsPickerOpen(true)} />
      )}
      {isPickerOpen && (
        <PersonPicker
          title={t('access.log.person')}
          mode="single"
          onConfirm={([person]) => onChange({ personId: person?.id })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function DoorFilter({ filter: { doorId }, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: doors = [] } = useDoors();
  const allDoorsOption = { value: 'all', label: t('access.log.allDoors') };
  const options = [allDoorsOption, ...doors.map(({ id, name }) => ({ value: id, label: name }))];
  const selectedOption = options.find(({ value }) => value === doorId) ?? allDoorsOption;
  return (
    <>
      <FilterButton label={selectedOption.label} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <OptionSheet
          title={t('access.log.door')}
          options={options}
          value={selectedOption.value}
          onChange={(value) => onChange({ doorId: value === allDoorsOption.value ? undefined : value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginVertical: -spacing.md },
});
