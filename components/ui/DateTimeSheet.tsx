import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface DateTimeSheetProps {
  title: string;
  mode: 'date' | 'datetime';
  initialValue: Date;
  minimumDate?: Date;
  onConfirm: (value: Date) => void;
  onClose: () => void;
}

/** The platform's date picker: its own dialog, or an inline picker in a sheet with a confirm button. */
export function DateTimeSheet({
  title,
  mode,
  initialValue,
  minimumDate,
  onConfirm,
  onClose,
}: DateTimeSheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const { presentation, Component } = useServices().dateTimePicker;
  const [value, setValue] = useState(initialValue);
  const pickerProps = { mode, value, minimumDate, locale: i18n.language, isDark, onDismiss: onClose };

  function confirmValue(confirmedValue: Date): void {
    onClose();
    onConfirm(confirmedValue);
  }

  if (presentation === 'dialog') {
    return <Component {...pickerProps} onChange={confirmValue} />;
  }
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.confirm')} onPress={() => confirmValue(value)} />}
    >
      <View style={styles.picker}>
        <Component {...pickerProps} onChange={setValue} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
