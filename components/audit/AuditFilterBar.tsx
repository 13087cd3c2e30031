import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonPicker } from '@/components/people/PersonPicker';
import { ChipTabs, DateTimeSheet, FilterButton, Row } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { AuditFilter } from '@/hooks/audit/useAuditEvents';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { toIsoDate } from '@/utils/dates';

const CATEGORY_TABS = ['all', 'directory', 'auth', 'sms', 'access', 'export', 'system'] as const;

interface AuditFilterBarProps {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}

export function AuditFilterBar({ filter, onChange }: AuditFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const [openPicker, setOpenPicker] = useState<'person' | 'date' | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  const { category, entity, date } = filter;
  return (
    <>
      <ChipTabs
        options={CATEGORY_TABS.map((value) => ({ value, label: t(`audit.categories.${value}`) }))}
        value={category ?? 'all'}
        onChange={(value) => onChange({ ...filter, category: value === 'all' ? undefined : value })}
      />
      <Row gap={spacing.xxl} style={styles.buttons}>
        <View style={styles.dateFilter}>
          <ClearableFilter
            value={date && formatDay(date)}
            placeholder={t('audit.anyDate')}
            onPick={() => setOpenPicker('date')}
            onClear={() => onChange({ ...filter, date: undefined })}
          />
        </View>
        <ClearableFilter
          value={entity?.name}
          placeholder={t('audit.anyPerson')}
          onPick={() => setOpenPicker('person')}
          onClear={() => onChange({ ...filter, entity: undefined })}
        />
      </Row>
      {openPicker === 'person' && (
        <PersonPicker
          title={t('audit.pickPerson')}
          mode="single"
          onConfirm={([person]) => onChange({ ...filter, entity: person })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'date' && (
        <DateTimeSheet
          title={t('audit.pickDate')}
          mode="date"
          initialValue={new Date()}
          onConfirm={(value) => onChange({ ...filter, date: toIsoDate(value) })}
          onClose={closePicker}
        />
      )}
    </>
  );
}

interface ClearableFilterProps {
  value: string | undefined;
  placeholder: string;
  onPick: () => void;
  onClear: () => void;
}

function ClearableFilter({ value, placeholder, onPick, onClear }: ClearableFilterProps): ReactElement {
  const { t } = useTranslation();
  return value ? (
    <FilterButton
      icon="close-circle"
      label={value}
      accessibilityLabel={t('audit.clearFilter', { value })}
      onPress={onClear}
    />
  ) : (
    <FilterButton label={placeholder} onPress={onPick} />
  );
}

const styles = StyleSheet.create({
  buttons: { marginVertical: -spacing.md },
  dateFilter: { flexShrink: 0 },
});
