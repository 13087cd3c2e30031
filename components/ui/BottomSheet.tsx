import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Row } from './Row';
import { SheetScrollView } from './SheetScrollView';
import { Typography } from './Typography';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** The content is `ListRow`s, which have their own padding. */
  hasRows?: boolean;
  /** A button that stays visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open while it is mounted. At its full height it ends under the screen's title bar, where its toasts appear. */
export function BottomSheet({ title, onClose, hasRows, footer, children }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ModalLayer label={title} toastPosition="top" onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.fill, { minHeight: top + sizes.header + spacing.md }]}
        />
        <View style={[styles.sheet, { paddingBottom: bottom + spacing.lg, backgroundColor: colors.surface }]}>
          <Row isJustified style={styles.header}>
            <Typography role="heading" variant="titleMedium" style={styles.title}>
              {title}
            </Typography>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <SheetScrollView contentContainerStyle={!hasRows && styles.content}>{children}</SheetScrollView>
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.bottomSheet, borderTopRightRadius: radii.bottomSheet },
  header: { alignItems: 'flex-start', paddingTop: spacing.md, paddingLeft: spacing.xl, paddingRight: spacing.sm },
  // Centres the first line on the close button.
  title: { paddingVertical: 10 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
});
