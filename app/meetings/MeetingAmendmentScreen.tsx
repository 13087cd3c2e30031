import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmendmentForm } from '@/components/meetings/AmendmentForm';
import { QueryView, Screen } from '@/components/ui';
import { useMeeting } from '@/hooks/meetings/useMeetings';
import type { StackScreenProps } from '@/types/navigation';

export function MeetingAmendmentScreen({ navigation, route }: StackScreenProps<'MeetingAmendment'>): ReactElement {
  const { t } = useTranslation();
  const query = useMeeting(route.params.meetingId);
  return (
    <Screen kind="form" title={t('meetings.amendment.title')}>
      <QueryView query={query} skeleton="form">
        {(meeting) => <AmendmentForm meeting={meeting} onAmended={navigation.goBack} />}
      </QueryView>
    </Screen>
  );
}
