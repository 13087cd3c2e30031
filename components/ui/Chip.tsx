import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useTheme } from '@/hooks/useTheme';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'button' | 'tab';
}

export function Chip({ label, isSelected, onPress, onLayout, role = 'button' }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const isNarrowScreen = useIsNarrowScreen();
  const fill = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-selected={role === 'tab' ? isSelected : undefined}
      // ARIA has no selected state for a button, but VoiceOver and TalkBack do.
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isNarrowScreen && styles.narrowChip, fill]}>
        <Typography variant="controlLabel" color={isSelected ? 'onPrimary' : 'textPrimary'} isStrong={isSelected}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    minWidth: 60,
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.full,
  },
  narrowChip: { minWidth: 50, paddingHorizontal: spacing.md },
});
