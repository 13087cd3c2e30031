import type { DateTimePicker, DateTimePickerProps } from '@/services/device/types';
import { formatAgencyTime } from '@/utils/dates';
import type { ReactElement } from 'react';

function BrowserPicker({ mode, value, isDark, onChange }: DateTimePickerProps): ReactElement {
  const hasTime = mode === 'datetime';
  return (
    <input
      aria-label="Date and time"
      type={hasTime ? 'datetime-local' : 'date'}
      defaultValue={formatAgencyTime(value, hasTime ? "yyyy-MM-dd'T'HH:mm" : 'yyyy-MM-dd')}
      onChange={({ target }) => target.value && onChange(new Date(`${target.value}${hasTime ? '' : 'T00:00'}+08:00`))}
      style={{ font: '20px system-ui', padding: 16, margin: 24, colorScheme: isDark ? 'dark' : 'light' }}
    />
  );
}

export const dateTimePicker: DateTimePicker = { presentation: 'inline', Component: BrowserPicker };
