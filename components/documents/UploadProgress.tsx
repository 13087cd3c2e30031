import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';

export function UploadProgress({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Typography variant="bodySmall" color="primaryText">
        {t('documents.uploading', { percent: Math.floor(fraction * 100) })}
      </Typography>
      <ProgressBar
        isCompact
        segments={[
          { value: fraction, color: 'primary' },
          { value: 1 - fraction, color: 'border' },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
