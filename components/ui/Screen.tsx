import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useTheme } from '@/hooks/useTheme';

import { ConnectionIndicator } from './ConnectionIndicator';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Typography } from './Typography';

export interface ScreenProps {
  title: string;
  /** A `tab` has no back button and ends at the tab bar. A `form` has a close button. */
  kind?: 'tab' | 'pushed' | 'form';
  onBack?: () => void;
  /** An `IconButton` of a `tab`, where other screens have their back button. */
  leadingAction?: ReactNode;
  /** An `IconButton` after the connection indicator. */
  headerAction?: ReactNode;
  /** Search, tabs or a week strip, fixed under the title. */
  toolbar?: ReactNode;
  /** The body, then an optional `BottomBar` or `FloatingActionButton`. */
  children: ReactNode;
}

export function Screen({
  title,
  kind = 'pushed',
  onBack,
  leadingAction,
  headerAction,
  toolbar,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.fill, { backgroundColor: colors.background, paddingBottom: kind === 'tab' ? 0 : insets.bottom }]}
    >
      <View
        style={[styles.header, { paddingTop: insets.top, backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <Row gap={0} style={styles.titleBar}>
          <View style={styles.start}>
            {kind === 'tab' ? (
              leadingAction
            ) : (
              <IconButton
                icon={kind === 'form' ? 'close' : 'chevron-back'}
                iconSize={24}
                color="textPrimary"
                label={t(kind === 'form' ? 'common.close' : 'common.back')}
                onPress={onBack ?? navigation.goBack}
              />
            )}
          </View>
          <Typography role="heading" variant="titleMedium" numberOfLines={1} style={styles.title}>
            {title}
          </Typography>
          <Row gap={0} style={styles.end}>
            <ConnectionIndicator isLabelHidden={Boolean(headerAction) && isNarrowScreen} />
            {headerAction ?? <View style={styles.endMargin} />}
          </Row>
        </Row>
        {Boolean(toolbar) && <View style={styles.toolbar}>{toolbar}</View>}
      </View>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { borderBottomWidth: 1 },
  titleBar: { minHeight: sizes.header, paddingHorizontal: spacing.xs },
  title: { maxWidth: '50%', fontWeight: '700' },
  start: { flex: 1 },
  end: { flex: 1, justifyContent: 'flex-end' },
  endMargin: { width: spacing.lg },
  toolbar: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
