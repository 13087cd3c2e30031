import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListCard, ListRow } from '@/components/ui';
import { dividerInsets } from '@/constants/theme';
import { useAddToCalendar } from '@/hooks/meetings/useAddToCalendar';
import type { MeetingDetail } from '@/services/api/generated';

export function MeetingLinks({ meeting }: { meeting: MeetingDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addToCalendar = useAddToCalendar(meeting);
  const params = { meetingId: meeting.id };
  return (
    <ListCard dividerInset={dividerInsets.icon}>
      <ListRow
        icon="people-outline"
        title={t('meetings.invitees.title')}
        value={t('common.personCount', { count: meeting.inviteeCount })}
        onPress={() => navigation.navigate('MeetingInvitees', params)}
      />
      {meeting.allowedActions.includes('viewTally') && (
        <ListRow
          icon="stats-chart-outline"
          title={t('meetings.tally.title')}
          onPress={() => navigation.navigate('MeetingTally', params, { pop: true })}
        />
      )}
      {meeting.allowedActions.includes('addToCalendar') && (
        <ListRow
          icon="calendar-outline"
          title={t('meetings.detail.addToCalendar')}
          titleColor="primaryText"
          isTitleStrong
          trailing={<Icon name="add" color="primaryText" />}
          hasChevron={false}
          onPress={addToCalendar}
        />
      )}
    </ListCard>
  );
}
