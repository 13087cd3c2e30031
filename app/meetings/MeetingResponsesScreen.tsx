import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationList } from '@/components/meetings/InvitationList';
import { EmptyState, QueryView, Screen } from '@/components/ui';
import { useTally } from '@/hooks/meetings/useMeetings';
import type { StackScreenProps } from '@/types/navigation';

export function MeetingResponsesScreen({ route }: StackScreenProps<'MeetingResponses'>): ReactElement {
  const { t } = useTranslation();
  const { meetingId, group } = route.params;
  const query = useTally(meetingId);
  return (
    <Screen title={t('meetings.tally.responses')}>
      <QueryView query={query} skeleton="avatarRows">
        {(tally) => (
          <InvitationList
            tally={tally}
            groups={[group]}
            query={query}
            emptyState={
              <EmptyState
                icon="people-outline"
                title={t('meetings.tally.emptyGroup', { group: t(`meetings.tally.groups.${group}`) })}
                message={t('meetings.tally.emptyGroupMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
