import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconContainer, Touchable, Typography, type Glyph } from '@/components/ui';
import { spacing, type ColorToken, type Tone } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

interface ShortcutTileProps {
  icon: Glyph;
  tone: Tone;
  label: string;
  /** Undefined while Home has no summary. */
  status: string | undefined;
  statusColor?: ColorToken;
  onPress: () => void;
}

/** One cell of a `ShortcutGrid`. */
export function ShortcutTile({
  icon,
  tone,
  label,
  status,
  statusColor = 'textSecondary',
  onPress,
}: ShortcutTileProps): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Touchable onPress={onPress} style={styles.cell}>
      <Card style={[styles.card, !isNarrowScreen && styles.horizontalCard]}>
        <IconContainer icon={icon} tone={tone} />
        <View style={styles.text}>
          <Typography variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Typography>
          {status !== undefined && (
            <Typography variant="caption" color={statusColor}>
              {status}
            </Typography>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { width: '50%', padding: spacing.sm },
  card: { flexGrow: 1, minHeight: 76, gap: 10, padding: spacing.lg },
  horizontalCard: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  text: { flexShrink: 1, gap: spacing.xxs },
});
