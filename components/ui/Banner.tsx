import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import type { Glyph } from './Icon';
import { IconText } from './IconText';

interface BannerProps {
  text: string;
  icon?: Glyph;
  tone?: Tone;
  /** Spans the screen under the header, instead of standing among the cards. */
  isFullWidth?: boolean;
}

export function Banner({
  text,
  icon = 'information-circle-outline',
  tone = 'warning',
  isFullWidth,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-live="polite"
      style={[styles.banner, !isFullWidth && styles.rounded, { backgroundColor: colors[tones[tone].background] }]}
    >
      <IconText icon={icon} color={tones[tone].foreground}>
        {text}
      </IconText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  rounded: { borderRadius: radii.card },
});
