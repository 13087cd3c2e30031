import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import { Chip } from './Chip';
import type { OptionProps } from './options';

interface ChipTabsProps<Value extends string> extends OptionProps<Value> {
  /** A positive `count` follows its label. */
  options: { value: Value; label: string; count?: number }[];
}

/** Filter tabs for a `Screen`'s `toolbar`. When they do not fit, they scroll and keep the selected one in view. */
export function ChipTabs<Value extends string>({ options, value, onChange }: ChipTabsProps<Value>): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = chipOffsets[value] ?? 0;

  // Part of the previous chip stays visible, which shows that the row scrolls.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedOffset - sizes.minTouchTarget, 0) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, isNarrowScreen && styles.narrowContent]}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="tab"
          label={option.count ? `${option.label} ${option.count}` : option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets((offsets) => ({ ...offsets, [option.value]: layout.x }))
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.xl, marginVertical: -spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  narrowContent: { gap: spacing.sm },
});
