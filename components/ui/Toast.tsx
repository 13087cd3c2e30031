import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, sizes, spacing } from '@/constants/theme';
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

export function Toast({ toast }: { toast: ToastMessage }): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, appearances[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const isError = toast.kind === 'error';
  const foreground = isError ? 'onPrimary' : 'surface';
  return (
    <View style={[styles.container, { top: top + sizes.header + spacing.md }]}>
      <Row role="status" style={[styles.toast, { backgroundColor: isError ? colors.errorFill : colors.textPrimary }]}>
        <Icon name={appearances[toast.kind].icon} color={foreground} />
        <Typography variant="controlLabel" color={foreground}>
          {toast.text}
        </Typography>
      </Row>
    </View>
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
