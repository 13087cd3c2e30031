import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxList } from '@/components/documents/inbox/InboxList';
import { DownloadPendingButton } from '@/components/offline/DownloadPendingButton';
import { ChipTabs, FloatingActionButton, Screen, SearchField } from '@/components/ui';
import { useHomeSummary } from '@/hooks/home/useHomeSummary';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import type { InboxTab } from '@/services/api/generated';
import type { TabScreenProps } from '@/types/navigation';
import { getDefaultTab } from '@/utils/documents/inbox';

const TABS: InboxTab[] = ['toRead', 'toSign', 'sent', 'done'];

export function DocumentInboxScreen({ navigation, route }: TabScreenProps<'Documents'>): ReactElement {
  const { t } = useTranslation();
  const summaryQuery = useHomeSummary();
  const summary = summaryQuery.data?.documents;
  const [tab, setTab] = useState(route.params?.tab ?? getDefaultTab(summary));
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  useRefetchOnFocus(summaryQuery.refetch);

  // Each link to a tab passes new params. An earlier search would hide the documents that the link leads to.
  const [appliedParams, setAppliedParams] = useState(route.params);
  if (route.params && route.params !== appliedParams) {
    setAppliedParams(route.params);
    setTab(route.params.tab);
    setSearchText('');
  }

  const counts: Partial<Record<InboxTab, number>> = {
    toRead: summary?.pendingReadCount,
    toSign: summary?.pendingSignCount,
  };
  const tabOptions = TABS.map((value) => ({ value, label: t(`documents.tabs.${value}`), count: counts[value] }));

  return (
    <Screen
      kind="tab"
      title={t('tabs.documents')}
      headerAction={<DownloadPendingButton />}
      toolbar={
        <>
          <SearchField placeholder={t('documents.inbox.search')} value={searchText} onChangeText={setSearchText} />
          <ChipTabs options={tabOptions} value={tab} onChange={setTab} />
        </>
      }
    >
      <InboxList key={tab} tab={tab} search={search} onSelectTab={setTab} />
      <FloatingActionButton label={t('documents.form.title')} onPress={() => navigation.navigate('DocumentForm')} />
    </Screen>
  );
}
