import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface TextButtonProps {
  label: string;
  icon?: Glyph;
  onPress: () => void;
}

export function TextButton({ label, icon, onPress }: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      {icon && <Icon name={icon} size={18} color="primaryText" />}
      <Typography color="primaryText">{label}</Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.minTouchTarget,
    minWidth: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
