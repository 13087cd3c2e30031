import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@/components/people/PersonRow';
import { EmptyState, QueryView, Screen, SectionHeader, VirtualListCard } from '@/components/ui';
import { dividerInsets } from '@/constants/theme';
import { useInvitees } from '@/hooks/meetings/useMeetings';
import type { StackScreenProps } from '@/types/navigation';

export function MeetingInviteesScreen({ navigation, route }: StackScreenProps<'MeetingInvitees'>): ReactElement {
  const { t } = useTranslation();
  const query = useInvitees(route.params.meetingId);
  return (
    <Screen title={t('meetings.invitees.title')}>
      <QueryView query={query} skeleton="avatarRows">
        {(people) => (
          <VirtualListCard
            items={people}
            query={query}
            keyExtractor={(person) => person.id}
            header={<SectionHeader title={t('meetings.tally.total', { count: people.length })} />}
            dividerInset={dividerInsets.avatar}
            renderRow={(person) => (
              <PersonRow
                person={person}
                onPress={person.active ? () => navigation.navigate('PersonDetail', { personId: person.id }) : undefined}
              />
            )}
            emptyState={
              <EmptyState
                icon="people-outline"
                title={t('meetings.invitees.emptyTitle')}
                message={t('meetings.invitees.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
