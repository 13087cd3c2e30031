import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner, Card, Divider, IconContainer, Row, StatRow, TextButton, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { PreviewedRoster } from '@/hooks/personnel/useRosterPreview';
import { countRows } from '@/utils/personnel/rosterRows';
import { formatFileSize, joinDetails } from '@/utils/text';

interface RosterSummaryCardProps {
  roster: PreviewedRoster;
  isReadingFile: boolean;
  onReplaceFile: () => void;
}

export function RosterSummaryCard({ roster, isReadingFile, onReplaceFile }: RosterSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { file, rows, ignoredSheets, filledDepartmentCount } = roster;
  const counts = countRows(rows);
  const stats: ComponentProps<typeof StatRow>['stats'] = [
    { value: counts.add, label: t('personnel.actions.add'), color: counts.add > 0 ? 'success' : 'textSecondary' },
    {
      value: counts.update,
      label: t('personnel.actions.update'),
      color: counts.update > 0 ? 'primaryText' : 'textSecondary',
    },
    { value: counts.error, label: t('personnel.actions.error'), color: counts.error > 0 ? 'error' : 'textSecondary' },
  ];
  if (counts.conflict > 0) {
    stats.push({ value: counts.conflict, label: t('personnel.actions.conflict'), color: 'warning' });
  }

  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <Row gap={spacing.lg}>
          <IconContainer icon="grid-outline" tone="success" />
          <View style={styles.fileText}>
            <Typography variant="bodyStrong" numberOfLines={2}>
              {file.name}
            </Typography>
            <Typography variant="bodySmall" color="textSecondary">
              {joinDetails(t('personnel.roster.totalRows', { count: rows.length }), formatFileSize(file.sizeBytes))}
            </Typography>
          </View>
          {isReadingFile ? (
            <ActivityIndicator aria-label={t('common.loading')} />
          ) : (
            <TextButton label={t('personnel.roster.replaceFile')} onPress={onReplaceFile} />
          )}
        </Row>
        <Divider />
        <StatRow stats={stats} />
      </Card>
      {filledDepartmentCount > 0 && (
        <Banner text={t('personnel.roster.filledDepartments', { count: filledDepartmentCount })} />
      )}
      {ignoredSheets.length > 0 && (
        <Banner text={t('personnel.roster.ignoredSheets', { names: ignoredSheets.join(t('common.listSeparator')) })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingTop: spacing.lg },
  card: { gap: spacing.lg, paddingVertical: spacing.lg },
  fileText: { flex: 1 },
});
