import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import appIcon from '@/assets/images/icon.png';
import { Card, Typography } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useAgency } from '@/hooks/agency/useAgency';

export function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  const agencyName = useAgency().data?.name;
  return (
    <View style={styles.container}>
      <Card style={styles.iconCard}>
        <Image source={appIcon} accessibilityLabel={t('common.appName')} style={styles.icon} />
      </Card>
      <Typography role="heading" variant="display" color="primaryText">
        {t('common.appName')}
      </Typography>
      <Typography color="textSecondary" isCentered>
        {agencyName ? t('auth.agencyTagline', { agencyName }) : t('auth.tagline')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xxxl },
  iconCard: { marginBottom: spacing.lg, borderRadius: radii.bottomSheet },
  icon: { width: 72, height: 72, borderRadius: spacing.xl },
});
