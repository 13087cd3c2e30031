import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MeetingList } from '@/components/meetings/MeetingList';
import { ChipTabs, FloatingActionButton, Screen } from '@/components/ui';
import { useHasRole } from '@/hooks/auth/useCurrentPerson';
import { useHomeSummary } from '@/hooks/home/useHomeSummary';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import type { MeetingTab } from '@/services/api/generated';
import type { TabScreenProps } from '@/types/navigation';

const STAFF_TABS: MeetingTab[] = ['upcoming', 'unconfirmed', 'past'];
const ADMIN_TABS: MeetingTab[] = ['upcoming', 'unconfirmed', 'created', 'past'];

export function MeetingListScreen({ navigation, route }: TabScreenProps<'Meetings'>): ReactElement {
  const { t } = useTranslation();
  const isOfficeAdmin = useHasRole('officeAdmin');
  const summaryQuery = useHomeSummary();
  const selectedTab = route.params?.tab ?? 'upcoming';

  useRefetchOnFocus(summaryQuery.refetch);

  const tabOptions = (isOfficeAdmin ? ADMIN_TABS : STAFF_TABS).map((value) => ({
    value,
    label: t(`meetings.list.${value}.tab`),
    count: value === 'unconfirmed' ? summaryQuery.data?.unconfirmedMeetingCount : undefined,
  }));

  return (
    <Screen
      kind="tab"
      title={t('tabs.meetings')}
      toolbar={<ChipTabs options={tabOptions} value={selectedTab} onChange={(tab) => navigation.setParams({ tab })} />}
    >
      <MeetingList tab={selectedTab} prefersTally={selectedTab === 'created'} />
      {isOfficeAdmin && (
        <FloatingActionButton
          label={t('meetings.form.createTitle')}
          onPress={() => navigation.navigate('MeetingForm')}
        />
      )}
    </Screen>
  );
}
