import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors, cardShadow } = useTheme();
  return (
    <View {...viewProps} style={[styles.card, { backgroundColor: colors.surface, boxShadow: cardShadow }, style]} />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, borderRadius: radii.card },
});
