import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';

import { useRefreshControl, type Refetch } from './useRefreshControl';

// Keeps the focused field and its error above the bottom bar, which sits on the keyboard.
const KEYBOARD_OFFSET = 140;

/** The scrolling body of a detail screen or a form. */
export function ScrollContent({ children, onRefresh }: { children: ReactNode; onRefresh?: Refetch }): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
  },
});
