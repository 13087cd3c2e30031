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
    const invitations = getGroupInvitations(tally, group);
    const names = invitations.map(({ person }) => person.name);
    const replierCount = invitations.filter(({ replies }) => replies.length > 0).length;
    if (group === 'needsReconfirmation' && names.length === 0) {
      return null;
    }
    return (
      <ListRow
        key={group}
        leading={<Icon {...ICON_PROPS_BY_GROUP[group]} size={22} />}
        title={t(`meetings.tally.groups.${group}`)}
        subtitle={replierCount > 0 && t('meetings.tally.otherReplies', { count: replierCount })}
        value={formatNames(names, 1, t) || t('meetings.tally.nobody')}
        onPress={() => navigation.navigate('MeetingResponses', { meetingId: tally.meeting.id, group })}
      />
    );
  }

  return <ListCard dividerInset={50}>{RESPONSE_GROUPS.map(renderGroup)}</ListCard>;
}
