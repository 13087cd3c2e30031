import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type ColorToken } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type Glyph } from './Icon';
import { Typography } from './Typography';

export interface EmptyStateProps {
  icon: Glyph;
  iconColor?: ColorToken;
  title: string;
  /** Tells the user the next step. */
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, iconColor = 'primaryText', title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Card style={styles.circle}>
        <Icon name={icon} size={32} color={iconColor} />
      </Card>
      <Typography variant="titleMedium" isCentered>
        {title}
      </Typography>
      <Typography variant="bodySmall" color="textSecondary" isCentered>
        {message}
      </Typography>
      {action && (
        <View style={styles.action}>
          <Button variant="secondary" isCompact {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxxl,
  },
  circle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.full,
  },
  action: { minWidth: 136, marginTop: spacing.lg },
});
