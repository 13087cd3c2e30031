import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

interface RowProps extends ViewProps {
  gap?: number;
  /** Places the first child at the start and the last at the end. */
  isJustified?: boolean;
  wraps?: boolean;
}

export function Row({ gap = spacing.md, isJustified, wraps, style, ...viewProps }: RowProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { columnGap: gap, rowGap: gap },
        isJustified && styles.justified,
        wraps && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  justified: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
