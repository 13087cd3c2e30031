import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { radii, sizes, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { ErrorText } from './ErrorText';
import { Icon, type Glyph } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Typography } from './Typography';

export interface TextFieldProps extends Omit<
  ComponentProps<typeof TextInput>,
  'style' | 'maxLength' | 'onFocus' | 'onBlur'
> {
  label: string;
  /** For a field whose sheet or section title already names it. */
  isLabelHidden?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  icon?: Glyph;
  hint?: string;
  errorMessage?: string;
  /** Shows a counter. Longer text is kept and fails validation, so pasted text is never truncated. */
  characterLimit?: number;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  hint,
  errorMessage,
  characterLimit,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { value, multiline, onChangeText } = inputProps;
  const characterCount = [...value].length;
  const isHighlighted = isFocused || Boolean(errorMessage);
  const highlightColor = errorMessage ? colors.error : colors.primary;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Typography aria-hidden variant="bodySmall" isStrong>
          {label}
        </Typography>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: colors.controlBorder },
          isHighlighted && [styles.highlightedBox, { borderColor: highlightColor }],
        ]}
      >
        <Row gap={0}>
          {icon && (
            <View style={styles.icon}>
              <Icon name={icon} />
            </View>
          )}
          <TextInput
            {...inputProps}
            aria-label={label}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            placeholderTextColor={colors.textSecondary}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, multiline && styles.multilineInput, { color: colors.textPrimary }]}
          />
          {icon && value !== '' && (
            <IconButton icon="close-circle" iconSize={20} label={t('common.clear')} onPress={() => onChangeText('')} />
          )}
        </Row>
        {characterLimit !== undefined && (
          <Typography
            variant="caption"
            color={characterCount > characterLimit ? 'error' : 'textSecondary'}
            style={styles.counter}
          >{`${characterCount}/${characterLimit}`}</Typography>
        )}
      </View>
      <ErrorText message={errorMessage} />
      {Boolean(hint) && !errorMessage && (
        <Typography variant="caption" color="textSecondary">
          {hint}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  // The padding becomes border when highlighted, so the content does not move.
  box: { borderWidth: 1, padding: 1, borderRadius: radii.control },
  highlightedBox: { borderWidth: 2, padding: 0 },
  icon: { paddingLeft: spacing.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.textInput - 4,
    paddingHorizontal: spacing.lg,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 88,
    // Longer text scrolls, so that the counter and the error stay above the keyboard.
    maxHeight: 164,
    paddingTop: 10,
    paddingBottom: 10,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  counter: { alignSelf: 'flex-end', paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
