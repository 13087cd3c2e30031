import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MeetingList } from '@/components/meetings/MeetingList';
import { ChipTabs, FloatingActionButton, Screen } from '@/components/ui';
import { useHasRole } from '@/hooks/auth/useCurrentPerson';
import { useHomeSummary } from '@/hooks/home/useHomeSummary';
import type { MeetingTab } from '@/services/api/generated';
import type { TabScreenProps } from '@/types/navigation';

const STAFF_TABS: MeetingTab[] = ['upcoming', 'unconfirmed', 'past'];
const ADMIN_TABS: MeetingTab[] = ['upcoming', 'unconfirmed', 'created', 'past'];

export function MeetingListScreen({ navigation, route }: TabScreenProps<'Meetings'>): ReactElement {
  const { t } = useTranslation();
  const isOfficeAdmin = useHasRole('officeAdmin');
  const unconfirmedCount = useHomeSummary().data?.unconfirmedMeetingCount ?? 0;
  const selectedTab = route.params?.tab ?? 'upcoming';

  function getTabLabel(tab: MeetingTab): string {
    const label = t(`meetings.list.${tab}.tab`);
    return tab === 'unconfirmed' && unconfirmedCount > 0 ? `${label} ${unconfirmedCount}` : label;
  }

  return (
    <Screen
      kind="tab"
      title={t('tabs.meetings')}
      toolbar={
        <ChipTabs
          options={(isOfficeAdmin ? ADMIN_TABS : STAFF_TABS).map((value) => ({ value, label: getTabLabel(value) }))}
          value={selectedTab}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      }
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
