import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MeetingList } from '@/components/meetings/MeetingList';
import { ChipTabs, FloatingActionButton, Screen } from '@/components/ui';
import type { MeetingTab } from '@/services/api/generated';
import type { StackScreenProps } from '@/types/navigation';

const TABS: MeetingTab[] = ['upcoming', 'past'];

export function MeetingTallyListScreen({ navigation }: StackScreenProps<'MeetingTallyList'>): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<MeetingTab>('upcoming');
  const options = TABS.map((value) => ({ value, label: t(`meetings.list.${value}.tab`) }));
  return (
    <Screen title={t('meetings.home.tallies')} toolbar={<ChipTabs options={options} value={tab} onChange={setTab} />}>
      <MeetingList tab={tab} prefersTally />
      <FloatingActionButton label={t('meetings.form.createTitle')} onPress={() => navigation.navigate('MeetingForm')} />
    </Screen>
  );
}
