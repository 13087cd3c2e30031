import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { hideToast, type ToastMessage } from '@/services/feedback';

import { Icon } from './Icon';
import { Row } from './Row';
import { Typography } from './Typography';

const appearances = {
  success: { icon: 'checkmark-circle', durationMs: 2500 },
  info: { icon: 'information-circle', durationMs: 4000 },
  error: { icon: 'alert-circle', durationMs: 5000 },
} as const;

// Clears a tab bar with a floating button above it, and a bottom bar with a hint of two lines.
const BOTTOM_OFFSET = 136;
// The keyboard covers the tab bar and the floating button. Only a bottom bar sits on it.
const KEYBOARD_OFFSET = 80;

export type ToastPosition = 'top' | 'bottom';

export function Toast({ toast, position }: { toast: ToastMessage; position: ToastPosition }): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, appearances[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const isError = toast.kind === 'error';
  const foreground = isError ? 'onPrimary' : 'surface';
  const content = (
    <Row role="status" style={[styles.toast, { backgroundColor: isError ? colors.errorFill : colors.textPrimary }]}>
      <Icon name={appearances[toast.kind].icon} color={foreground} />
      <Typography variant="controlLabel" color={foreground}>
        {toast.text}
      </Typography>
    </Row>
  );
  return position === 'top' ? (
    <View style={[styles.container, { top: top + spacing.xs }]}>{content}</View>
  ) : (
    <KeyboardStickyView
      offset={{ opened: bottom + BOTTOM_OFFSET - KEYBOARD_OFFSET }}
      style={[styles.container, { bottom: bottom + BOTTOM_OFFSET }]}
    >
      {content}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.xl, right: spacing.xl, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: 10,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
});
