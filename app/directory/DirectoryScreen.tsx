import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SyncStatusRow } from '@/components/directory/SyncStatusRow';
import { useContactRowProps } from '@/components/directory/useContactRowProps';
import { NoPeopleState } from '@/components/people/NoPeopleState';
import { PeopleList } from '@/components/people/PeopleList';
import { PeopleSearchField } from '@/components/people/PeopleSearchField';
import { Banner, QueryView, Screen, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PersonResponse } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

export function DirectoryScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDirectory();
  const isOnline = useIsOnline();
  const getRowProps = useContactRowProps();
  const [searchText, setSearchText] = useState('');

  function renderHeader({ length: count }: PersonResponse[], isSearching: boolean): ReactElement {
    const departmentSummary = t('directory.departmentCount', { count: query.data?.departments.length ?? 0 });
    const summary = isSearching
      ? t('directory.search.resultCount', { count })
      : joinDetails(departmentSummary, t('common.personCount', { count }));
    return <SyncStatusRow summary={summary} syncedAt={query.dataUpdatedAt} />;
  }

  const offlineFooter = (
    <Typography variant="bodySmall" color="textSecondary" isCentered style={styles.footer}>
      {t('directory.offlineFooter')}
    </Typography>
  );
  return (
    <Screen
      kind="tab"
      title={t('tabs.directory')}
      toolbar={<PeopleSearchField value={searchText} onChangeText={setSearchText} />}
    >
      <QueryView query={query} skeleton="avatarRows">
        {({ departments, people }) => (
          <>
            {(!isOnline || query.isError) && (
              <Banner
                isFullWidth
                icon="cloud-offline-outline"
                text={t(isOnline ? 'directory.syncFailedBanner' : 'directory.offlineBanner')}
              />
            )}
            <PeopleList
              departments={departments}
              people={people}
              searchText={searchText}
              query={query}
              getRowProps={getRowProps}
              renderHeader={renderHeader}
              footer={isOnline ? undefined : offlineFooter}
              emptyState={<NoPeopleState filter="all" />}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.xl },
});
