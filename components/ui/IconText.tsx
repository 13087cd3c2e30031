import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type ColorToken } from '@/constants/theme';

import { Icon, type Glyph } from './Icon';
import { Row } from './Row';
import { Typography } from './Typography';

interface IconTextProps {
  icon: Glyph;
  color?: ColorToken;
  variant?: 'bodySmall' | 'caption';
  isStrong?: boolean;
  children: ReactNode;
}

export function IconText({
  icon,
  color = 'textSecondary',
  variant = 'bodySmall',
  isStrong,
  children,
}: IconTextProps): ReactElement {
  return (
    <Row gap={spacing.sm} style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <Typography variant={variant} color={color} isStrong={isStrong}>
        {children}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
});
