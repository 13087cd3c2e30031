import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, tones, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type Glyph } from './Icon';
import { Row } from './Row';
import { Typography } from './Typography';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <Row gap={spacing.xxs} style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Typography variant="caption" color={foreground} isStrong>
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 22, paddingHorizontal: spacing.md, borderRadius: radii.full },
});
