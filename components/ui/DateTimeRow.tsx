import { startOfMinute } from 'date-fns/startOfMinute';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { DateInput } from '@/utils/dates';

import { DateTimeSheet } from './DateTimeSheet';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

interface DateTimeRowProps {
  label: string;
  /** An ISO 8601 instant. */
  value: string | null | undefined;
  /** Where the picker starts while `value` is empty. */
  suggestedValue: DateInput;
  minimumDate?: Date;
  placeholder?: string;
  errorMessage?: string;
  onChange: (value: string) => void;
  /** Makes the value optional. */
  onClear?: () => void;
}

export function DateTimeRow({
  label,
  value,
  suggestedValue,
  minimumDate,
  placeholder,
  errorMessage,
  onChange,
  onClear,
}: DateTimeRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime, formatDayWithWeekdayAndTime } = useDateFormatter();
  // On a narrow screen the clear button leaves no room for the weekday.
  const formatValue = useIsNarrowScreen() && onClear ? formatDayAndTime : formatDayWithWeekdayAndTime;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        title={label}
        subtitle={errorMessage}
        subtitleColor="error"
        value={value ? formatValue(value) : (placeholder ?? t('common.select'))}
        actions={
          value &&
          onClear && <IconButton icon="close-circle" iconSize={20} label={t('common.clear')} onPress={onClear} />
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimeSheet
          title={label}
          mode="datetime"
          initialValue={new Date(value || suggestedValue)}
          minimumDate={minimumDate}
          onConfirm={(date) => onChange(startOfMinute(date).toISOString())}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
