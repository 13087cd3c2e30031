import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  /** Each segment's width is proportional to its value. */
  segments: { value: number; color: ColorToken }[];
  isCompact?: boolean;
}

/** Decorative: the text beside it states the figures. */
export function ProgressBar({ segments, isCompact }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { height: isCompact ? 6 : 8 }]}>
      {segments.map(
        ({ value, color }, index) =>
          value > 0 && <View key={index} style={{ flex: value, backgroundColor: colors[color] }} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing.xxs, borderRadius: radii.full, overflow: 'hidden' },
});
