import type { ReactElement, ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeRow, ListCard, Row, SegmentedControl, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import type { DocumentCreate, StepAction, Urgency } from '@/services/api/generated';
import { getInstantAtHour, shiftIsoDate } from '@/utils/dates';

const MODES: StepAction[] = ['sign', 'read'];
const URGENCIES: Urgency[] = ['normal', 'urgent'];
const SUGGESTED_DUE_HOUR = 17;

export function RoutingOptions({ control }: { control: Control<DocumentCreate> }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { field: mode } = useController({ control, name: 'mode' });
  const { field: urgency } = useController({ control, name: 'urgency' });
  const { field: dueAt, fieldState: dueAtState } = useController({ control, name: 'dueAt' });
  return (
    <ListCard>
      <LabelledControl label={t('documents.form.mode')}>
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: t(`documents.modes.${value}`) }))}
          value={mode.value}
          onChange={mode.onChange}
        />
      </LabelledControl>
      <LabelledControl label={t('documents.form.urgency')}>
        <SegmentedControl
          options={URGENCIES.map((value) => ({ value, label: t(`documents.urgencies.${value}`) }))}
          value={urgency.value ?? 'normal'}
          selectedColor={urgency.value === 'urgent' ? 'error' : undefined}
          onChange={urgency.onChange}
        />
      </LabelledControl>
      <DateTimeRow
        label={t('documents.form.dueAt')}
        placeholder={t('documents.form.noDueDate')}
        value={dueAt.value}
        suggestedValue={getInstantAtHour(shiftIsoDate(now, 1), SUGGESTED_DUE_HOUR)}
        minimumDate={new Date(now)}
        errorMessage={dueAtState.error?.message}
        onChange={dueAt.onChange}
        onClear={() => dueAt.onChange(null)}
      />
    </ListCard>
  );
}

function LabelledControl({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row isJustified style={styles.row}>
      <Typography>{label}</Typography>
      <View style={styles.control}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  control: { width: '64%' },
});
