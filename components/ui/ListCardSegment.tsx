import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Divider } from './Divider';

interface ListCardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  dividerInset?: number;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive segments look like one `ListCard`. */
export function ListCardSegment({
  isFirst,
  isLast,
  dividerInset = spacing.xl,
  children,
}: ListCardSegmentProps): ReactElement {
  const { colors, cardShadow } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && [styles.last, { boxShadow: cardShadow }],
      ]}
    >
      {!isFirst && <Divider inset={dividerInset} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
