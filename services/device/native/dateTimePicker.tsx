import SystemPicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '@/services/device/types';

const TIME_ZONE_NAME = 'Asia/Shanghai';

function IosPicker({ mode, value, minimumDate, locale, isDark, onChange }: DateTimePickerProps): ReactElement {
  return (
    <SystemPicker
      mode={mode}
      display="spinner"
      value={value}
      minimumDate={minimumDate}
      locale={locale}
      themeVariant={isDark ? 'dark' : 'light'}
      timeZoneName={TIME_ZONE_NAME}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has no combined dialog, so the time dialog follows the date dialog. */
function AndroidPicker({ mode, value, minimumDate, onChange, onDismiss }: DateTimePickerProps): ReactElement {
  const [selectedDay, setSelectedDay] = useState<Date | null>(null);
  const step = selectedDay ? 'time' : 'date';
  const isLastStep = mode === 'date' || step === 'time';
  return (
    <SystemPicker
      key={step}
      mode={step}
      is24Hour
      value={selectedDay ?? value}
      minimumDate={minimumDate}
      timeZoneName={TIME_ZONE_NAME}
      onValueChange={(_event, date) => (isLastStep ? onChange(date) : setSelectedDay(date))}
      onDismiss={onDismiss}
    />
  );
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Component: AndroidPicker }
    : { presentation: 'inline', Component: IosPicker };
