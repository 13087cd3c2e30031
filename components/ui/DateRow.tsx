import { useState, type ReactElement } from 'react';

import { useDateFormatter } from '@/hooks/useDateFormatter';
import { toIsoDate } from '@/utils/dates';

import { DateTimeSheet } from './DateTimeSheet';
import { ListRow } from './ListRow';

/** Dates are `yyyy-MM-dd`. */
interface DateRowProps {
  label: string;
  value: string;
  minimumDate: string;
  onChange: (value: string) => void;
}

export function DateRow({ label, value, minimumDate, onChange }: DateRowProps): ReactElement {
  const { formatDayWithWeekday } = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow title={label} value={formatDayWithWeekday(value)} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <DateTimeSheet
          title={label}
          mode="date"
          initialValue={new Date(value)}
          minimumDate={new Date(minimumDate)}
          onConfirm={(date) => onChange(toIsoDate(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
