import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type ColorToken } from '@/constants/theme';

import { Icon, type Glyph } from './Icon';
import { Row } from './Row';
import { Typography } from './Typography';

export interface SectionHeaderProps {
  title: string;
  /** Follows the title in regular weight: "今天 1月11日". */
  subtitle?: string;
  icon?: Glyph;
  color?: ColorToken;
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  subtitle,
  icon,
  color = subtitle ? 'textPrimary' : 'textSecondary',
  trailing,
}: SectionHeaderProps): ReactElement {
  return (
    <Row isJustified style={styles.header}>
      <Row gap={spacing.sm} style={styles.title}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Typography role="heading" variant="bodySmall" color={color} isStrong>
          {title}
        </Typography>
        {Boolean(subtitle) && (
          <Typography variant="bodySmall" color="textSecondary">
            {subtitle}
          </Typography>
        )}
      </Row>
      {typeof trailing === 'string' ? (
        <Typography variant="bodySmall" color="textSecondary">
          {trailing}
        </Typography>
      ) : (
        trailing
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 40 },
  title: { flexShrink: 1, paddingVertical: spacing.md },
});
