import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, typography, type ColorToken } from '@/constants/theme';

import { Icon, type Glyph } from './Icon';
import { Row } from './Row';
import { Typography } from './Typography';

interface IconTextProps {
  icon: Glyph;
  color?: ColorToken;
  variant?: 'bodySmall' | 'caption';
  isStrong?: boolean;
  numberOfLines?: number;
  children: ReactNode;
}

export function IconText({
  icon,
  color = 'textSecondary',
  variant = 'bodySmall',
  isStrong,
  numberOfLines,
  children,
}: IconTextProps): ReactElement {
  const firstLineHeight = typography[variant].lineHeight * useWindowDimensions().fontScale;
  return (
    <Row gap={spacing.sm} style={styles.row}>
      <View style={[styles.icon, { height: firstLineHeight }]}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <Typography variant={variant} color={color} isStrong={isStrong} numberOfLines={numberOfLines}>
        {children}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, alignItems: 'flex-start' },
  icon: { justifyContent: 'center' },
});
