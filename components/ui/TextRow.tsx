import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { sizes, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { ErrorText } from './ErrorText';
import type { TextFieldProps } from './TextField';
import { Typography } from './Typography';

/** A borderless variant of `TextField` for a row of a `ListCard`. */
export function TextRow({
  label,
  errorMessage,
  ref,
  value,
  placeholder,
  multiline,
  onChangeText,
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.row, Boolean(errorMessage) && styles.rowWithError]}>
      <Typography aria-hidden variant="bodySmall" color={isFocused ? 'primaryText' : 'textSecondary'}>
        {label}
      </Typography>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        multiline={multiline}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, value !== '' && styles.filledInput, { color: colors.textPrimary }]}
      />
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  rowWithError: { paddingBottom: spacing.lg },
  input: {
    minHeight: sizes.minTouchTarget,
    marginTop: -spacing.md,
    paddingHorizontal: 0,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  filledInput: { fontWeight: typography.bodyStrong.fontWeight },
});
