import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

/** A titled child of `ScrollContent`. Its header replaces the gap above it. */
export function Section({ children, ...headerProps }: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.lg },
});
