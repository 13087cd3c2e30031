import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListCard, ListRow } from '@/components/ui';
import type { MeetingTally } from '@/services/api/generated';
import { getGroupInvitations, RESPONSE_GROUPS, type ResponseGroup } from '@/utils/meetings/tally';
import { formatNames } from '@/utils/meetings/tallyText';

const ICON_PROPS_BY_GROUP = {
  needsReconfirmation: { name: 'alert-circle-outline', color: 'warning' },
  confirmed: { name: 'checkmark-circle-outline', color: 'success' },
  declined: { name: 'remove-circle-outline', color: 'textSecondary' },
} as const;

export function ResponseGroupRows({ tally }: { tally: MeetingTally }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderGroup(group: ResponseGroup): ReactElement | null {
    const names = getGroupInvitations(tally, group).map(({ person }) => person.name);
    if (group === 'needsReconfirmation' && names.length === 0) {
      return null;
    }
    return (
      <ListRow
        key={group}
        leading={<Icon {...ICON_PROPS_BY_GROUP[group]} size={22} />}
        title={t(`meetings.tally.groups.${group}`)}
        value={formatNames(names, 1, t) || t('meetings.tally.nobody')}
        onPress={() => navigation.navigate('MeetingResponses', { meetingId: tally.meeting.id, group })}
      />
    );
  }

  return <ListCard dividerInset={50}>{RESPONSE_GROUPS.map(renderGroup)}</ListCard>;
}
