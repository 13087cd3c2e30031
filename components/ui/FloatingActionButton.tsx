import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The last child of a `Screen`. */
export function FloatingActionButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      <Icon name="add" size={30} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.xl,
    bottom: spacing.xl,
    width: sizes.floatingActionButton,
    height: sizes.floatingActionButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
});
