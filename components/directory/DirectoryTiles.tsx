import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from '@/components/home/ShortcutTile';
import type { DirectorySummary } from '@/services/api/generated';

export function DirectoryTile({ summary }: { summary?: DirectorySummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ShortcutTile
      icon="people-outline"
      tone="teal"
      label={t('tabs.directory')}
      status={summary && t('directory.totalCount', { count: summary.personCount })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Directory' })}
    />
  );
}

export function DirectoryAdminTiles({ summary }: { summary?: DirectorySummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ShortcutTile
        icon="person-add-outline"
        tone="teal"
        label={t('directory.personAdmin.title')}
        status={summary && t('directory.personAdmin.activeCount', { count: summary.personCount })}
        onPress={() => navigation.navigate('PersonAdmin')}
      />
      <ShortcutTile
        icon="git-network-outline"
        tone="teal"
        label={t('directory.departmentAdmin.title')}
        status={summary && t('directory.departmentCount', { count: summary.departmentCount })}
        onPress={() => navigation.navigate('DepartmentAdmin')}
      />
    </>
  );
}
