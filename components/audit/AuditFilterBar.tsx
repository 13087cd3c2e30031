import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonFilterButton } from '@/components/people/PersonFilterButton';
import { ChipTabs, ClearableFilterButton, DateTimeSheet, Row } from '@/components/ui';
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
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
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
          <ClearableFilterButton
            value={date && formatDay(date)}
            placeholder={t('common.filters.allDates')}
            onOpenPicker={() => setIsDatePickerOpen(true)}
            onClear={() => onChange({ ...filter, date: undefined })}
          />
        </View>
        <PersonFilterButton
          selectedName={entity?.name}
          onChange={(person) => onChange({ ...filter, entity: person })}
        />
      </Row>
      {isDatePickerOpen && (
        <DateTimeSheet
          title={t('common.filters.byDate')}
          mode="date"
          initialValue={new Date()}
          onConfirm={(value) => onChange({ ...filter, date: toIsoDate(value) })}
          onClose={() => setIsDatePickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginVertical: -spacing.md },
  dateFilter: { flexShrink: 0 },
});
