import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, type ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  fill?: ColorToken;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textSecondary',
  fill = 'transparent',
  iconSize = 22,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={iconSize} color={isDisabled ? 'buttonBorder' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.minTouchTarget,
    height: sizes.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
