import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Row } from './Row';
import { Typography } from './Typography';

/** A screen's main actions. It extends over the `Screen`'s bottom inset, and moves up with the keyboard. */
export function BottomBar({ hint, children }: { hint?: string; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[
        styles.bar,
        {
          marginBottom: -bottom,
          paddingBottom: bottom + spacing.lg,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {Boolean(hint) && (
        <Typography variant="bodySmall" color="textSecondary" isCentered>
          {hint}
        </Typography>
      )}
      <Row gap={spacing.lg}>{children}</Row>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.lg, borderTopWidth: 1 },
});
