import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useRosterExport } from '@/hooks/personnel/useRosterMutations';

export function RosterButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { exportFile, isExporting } = useRosterExport();
  const buttonProps = { grow: 1, isCompact: true, variant: 'secondary' } as const;
  return (
    <Row gap={spacing.lg} style={styles.row}>
      <Button
        {...buttonProps}
        icon="cloud-upload-outline"
        label={t('directory.personAdmin.import')}
        onPress={() => navigation.navigate('RosterImport')}
      />
      <Button
        {...buttonProps}
        icon="download-outline"
        label={t('directory.personAdmin.export')}
        isLoading={isExporting}
        onPress={exportFile}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.lg },
});
