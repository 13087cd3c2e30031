import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type Glyph } from './Icon';

export function IconContainer({ icon, tone }: { icon: Glyph; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.container, { backgroundColor: colors[tones[tone].background] }]}>
      <Icon name={icon} size={22} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
