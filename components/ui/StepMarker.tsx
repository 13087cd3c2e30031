import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type Glyph } from './Icon';
import { Typography } from './Typography';

/** A small circle with a step's number or an icon. */
export function StepMarker({ content, tone }: { content: number | Glyph; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.circle, { backgroundColor: colors[background] }]}>
      {typeof content === 'number' ? (
        <Typography variant="caption" color={foreground} isStrong allowFontScaling={false}>
          {content}
        </Typography>
      ) : (
        <Icon name={content} size={16} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
