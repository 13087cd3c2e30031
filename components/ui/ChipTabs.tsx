import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Chip } from './Chip';
import type { OptionProps } from './options';

interface ChipTabsProps<Value extends string> extends OptionProps<Value> {
  /** A positive `count` follows its label. */
  options: { value: Value; label: string; count?: number }[];
}

/** Filter tabs for a `Screen`'s `toolbar`. They scroll to the screen's edges when they do not fit. */
export function ChipTabs<Value extends string>({ options, value, onChange }: ChipTabsProps<Value>): ReactElement {
  return (
    <ScrollView
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="tab"
          label={option.count ? `${option.label} ${option.count}` : option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.xl, marginVertical: -spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
});
