import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row, Typography } from '@/components/ui';
import { radii, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { maxLengths } from '@/services/api/generated/limits.gen';

export const CODE_LENGTH = maxLengths.CodeVerification.code;

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over the digit boxes, so that paste and SMS autofill work. */
export function CodeInput({ value, hasError, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.surface, borderColor: hasError ? colors.error : colors.controlBorder },
              index === value.length && { borderWidth: 2, borderColor: colors.primary },
            ]}
          >
            {index === value.length ? (
              <View style={[styles.caret, { backgroundColor: colors.primary }]} />
            ) : (
              <Typography variant="display">{value[index]}</Typography>
            )}
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.codeLabel')}
        autoFocus
        caretHidden
        keyboardType="number-pad"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoComplete="one-time-code"
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: sizes.textInput,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  caret: { width: 2, height: 24 },
  // iOS does not deliver touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
