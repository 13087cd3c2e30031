import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { typography, type ColorToken, type TypographyToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface TypographyProps extends TextProps {
  variant?: TypographyToken;
  color?: ColorToken;
  isStrong?: boolean;
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  color = 'textPrimary',
  isStrong,
  isCentered,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        isStrong && styles.strong,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Wraps inside a row instead of pushing its siblings off the screen.
  text: { flexShrink: 1 },
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
