import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, spacing, type ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const variants = {
  primary: { label: 'onPrimary', fill: 'primary', border: 'transparent' },
  secondary: { label: 'textPrimary', fill: 'surface', border: 'buttonBorder' },
  tonal: { label: 'primaryText', fill: 'primaryContainer', border: 'transparent' },
  success: { label: 'success', fill: 'successContainer', border: 'transparent' },
  destructive: { label: 'error', fill: 'surface', border: 'buttonBorder' },
  destructiveFilled: { label: 'onPrimary', fill: 'errorFill', border: 'transparent' },
  disabled: { label: 'textSecondary', fill: 'border', border: 'transparent' },
} as const satisfies Record<string, Record<'label' | 'fill' | 'border', ColorToken>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof variants, 'disabled'>;
  icon?: Glyph;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Its share of the free width of a row. */
  grow?: number;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  grow,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const tokens = variants[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        grow !== undefined && { flexGrow: grow, flexShrink: 1 },
        { backgroundColor: colors[tokens.fill], borderColor: colors[tokens.border] },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[tokens.label]} />
      ) : (
        icon && <Icon name={icon} color={tokens.label} />
      )}
      <Typography variant="bodyStrong" color={tokens.label} isCentered>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.minTouchTarget },
});
