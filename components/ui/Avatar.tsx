import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Typography } from './Typography';

const AVATAR_TONES: Tone[] = ['primary', 'teal', 'indigo', 'warning', 'success'];

interface AvatarProps {
  name: string;
  size?: 40 | 48 | 72;
  /** Defaults to a tone derived from `name`, so a person looks the same on every screen. */
  tone?: Tone;
}

export function Avatar({ name, size = 40, tone }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const characters = [...name.replace(/[·\s]/g, '')];
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { foreground, background } = tones[tone ?? AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary'];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Typography
        color={foreground}
        isStrong
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.34), lineHeight: size / 2 }}
      >
        {characters.slice(-2).join('')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
