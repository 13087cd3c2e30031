import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui';
import { spacing } from '@/constants/theme';

export function ShortcutGrid({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Section title={title}>
      <View style={styles.grid}>{children}</View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.sm },
});
