import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconText, Row, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';

export function SyncStatusRow({ summary, syncedAt }: { summary: string; syncedAt: number }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormatter();
  return (
    <Row isJustified wraps gap={spacing.xs} style={styles.row}>
      <Typography variant="caption" color="textSecondary" aria-live="polite">
        {summary}
      </Typography>
      <IconText variant="caption" icon="sync-outline">
        {t('directory.lastSynced', { time: formatInstant(syncedAt) })}
      </IconText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg },
});
