import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Row, ScrollContent } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';

interface SignInLayoutProps {
  headerStart?: ReactNode;
  headerEnd?: ReactNode;
  children: ReactNode;
}

export function SignInLayout({ headerStart, headerEnd, children }: SignInLayoutProps): ReactElement {
  return (
    <SafeAreaView style={styles.screen}>
      <Row isJustified style={styles.header}>
        <View>{headerStart}</View>
        {headerEnd}
      </Row>
      <ScrollContent>
        <View style={styles.content}>{children}</View>
      </ScrollContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { minHeight: sizes.header, paddingLeft: spacing.xs, paddingRight: spacing.xxl },
  content: { flexGrow: 1, gap: spacing.xxl, paddingHorizontal: spacing.md },
});
