import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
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

/** Uses the imperative API, because the library's component resets its dialog whenever a callback prop changes. */
function AndroidPicker({ mode, value, minimumDate, onChange, onDismiss }: DateTimePickerProps): null {
  function openDialog(step: 'date' | 'time', initialValue: Date): void {
    // Android has no combined dialog, so the time dialog follows the date dialog.
    const isLastStep = mode === 'date' || step === 'time';
    DateTimePickerAndroid.open({
      mode: step,
      is24Hour: true,
      value: initialValue,
      minimumDate,
      timeZoneName: TIME_ZONE_NAME,
      onValueChange: (_event, date) => (isLastStep ? onChange(date) : openDialog('time', date)),
      onDismiss,
    });
  }

  const openFirstDialog = useEffectEvent(() => openDialog('date', value));
  useEffect(() => openFirstDialog(), []);
  return null;
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Component: AndroidPicker }
    : { presentation: 'inline', Component: IosPicker };
