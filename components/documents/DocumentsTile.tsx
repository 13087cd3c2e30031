import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from '@/components/home/ShortcutTile';
import type { DocumentsSummary } from '@/services/api/generated';
import { getDefaultTab } from '@/utils/documents/inbox';

const COUNTS_BY_PRIORITY = ['overdueCount', 'pendingSignCount', 'pendingReadCount'] as const;

export function DocumentsTile({ summary }: { summary?: DocumentsSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countName = summary && COUNTS_BY_PRIORITY.find((name) => summary[name] > 0);
  return (
    <ShortcutTile
      icon="document-text-outline"
      tone="primary"
      label={t('documents.tile.label')}
      status={
        summary &&
        (countName ? t(`documents.tile.${countName}`, { count: summary[countName] }) : t('documents.tile.noTasks'))
      }
      statusColor={countName === 'overdueCount' ? 'error' : undefined}
      onPress={() => navigation.navigate('Tabs', { screen: 'Documents', params: { tab: getDefaultTab(summary) } })}
    />
  );
}
