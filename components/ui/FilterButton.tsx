import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface FilterButtonProps {
  label: string;
  accessibilityLabel?: string;
  icon?: Glyph;
  onPress: () => void;
}

/** Shows the current value of a filter. */
export function FilterButton({
  label,
  accessibilityLabel = label,
  icon = 'chevron-down',
  onPress,
}: FilterButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Typography variant="controlLabel" color="primaryText" numberOfLines={1}>
        {label}
      </Typography>
      <Icon name={icon} size={16} color="primaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
