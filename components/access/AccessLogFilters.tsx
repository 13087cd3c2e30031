import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PersonFilterButton } from '@/components/people/PersonFilterButton';
import { ChipTabs, FilterButton, OptionSheet, Row } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDayEventCounts, type AccessEventFilter } from '@/hooks/access/useAccessEvents';
import { useDoors } from '@/hooks/access/useDoors';
import { useNow } from '@/hooks/useNow';
import { toIsoDate } from '@/utils/dates';

import { AccessLogDateFilter } from './AccessLogDateFilter';

interface FilterProps {
  filter: AccessEventFilter;
  /** Receives only the changed fields. */
  onChange: (changes: AccessEventFilter) => void;
}

export function AccessLogFilters({ filter, onChange }: FilterProps): ReactElement {
  return (
    <>
      <ResultFilter filter={filter} onChange={onChange} />
      <Row gap={spacing.xs} isJustified wraps style={styles.buttons}>
        <AccessLogDateFilter range={filter} onChange={onChange} />
        <PersonFilterButton selectedName={filter.person?.name} onChange={(person) => onChange({ person })} />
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
        { value: 'denied', label: t('access.results.denied'), count },
      ]}
      value={filter.result ?? 'all'}
      onChange={(tab) => onChange({ result: tab === 'all' ? undefined : tab })}
    />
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
  buttons: { marginVertical: -spacing.md, rowGap: 0 },
});
