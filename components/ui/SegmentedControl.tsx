import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, type ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Touchable } from './Touchable';
import { Typography } from './Typography';
import type { OptionProps } from './options';

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  selectedColor = 'primaryText',
}: OptionProps<Value> & { selectedColor?: ColorToken }): ReactElement {
  const { colors, cardShadow } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.surface, boxShadow: cardShadow }]}>
              <Typography
                variant="controlLabel"
                color={isSelected ? selectedColor : 'textSecondary'}
                isStrong={isSelected}
                isCentered
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control },
  touchTarget: { flex: 1, minHeight: sizes.minTouchTarget, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.small },
});
