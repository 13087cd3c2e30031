import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, Touchable, Typography } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useSignOut } from '@/hooks/offline/useSignOut';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Touchable onPress={signOut}>
      <Card style={styles.card}>
        <Icon name="log-out-outline" color="error" />
        <Typography variant="bodyStrong" color="error">
          {t('profile.signOut')}
        </Typography>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});
