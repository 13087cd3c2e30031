import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Typography } from './Typography';

/** A text message as its recipient will read it. */
export function MessageBubble({ text, style }: { text: string; style?: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.bubble, { backgroundColor: colors.primaryContainer }, style]}>
      <Typography selectable style={styles.text}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { padding: spacing.lg, borderRadius: radii.card, borderBottomLeftRadius: spacing.xs },
  text: { lineHeight: 26 },
});
