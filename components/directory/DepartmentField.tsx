import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorText, Icon, Touchable, Typography } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';
import { useDepartmentTree } from '@/hooks/directory/useDirectory';
import { useTheme } from '@/hooks/useTheme';
import { findDepartment } from '@/utils/directory/departmentTree';

import { DepartmentPicker, type DepartmentPickerProps } from './DepartmentPicker';

interface DepartmentFieldProps extends Omit<DepartmentPickerProps, 'title' | 'onClose'> {
  label: string;
  errorMessage?: string;
}

/** A form field that shows the selected department and opens a `DepartmentPicker`. */
export function DepartmentField({ label, errorMessage, ...pickerProps }: DepartmentFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedLabel = findDepartment(useDepartmentTree(), pickerProps.value)?.path ?? pickerProps.nullOptionLabel;
  const text = selectedLabel ?? t('common.select');

  return (
    <View style={styles.field}>
      <Typography aria-hidden variant="bodySmall" isStrong>
        {label}
      </Typography>
      <Touchable
        aria-label={`${label} ${text}`}
        onPress={() => setIsPickerOpen(true)}
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: colors.controlBorder },
          Boolean(errorMessage) && { borderWidth: 2, borderColor: colors.error },
        ]}
      >
        <Typography color={selectedLabel ? 'textPrimary' : 'textSecondary'}>{text}</Typography>
        <Icon name="chevron-forward" size={16} />
      </Touchable>
      <ErrorText message={errorMessage} />
      {isPickerOpen && <DepartmentPicker {...pickerProps} title={label} onClose={() => setIsPickerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  box: {
    minHeight: sizes.textInput,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
