import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PERSON_ROW_INSET, PersonRow } from '@/components/people/PersonRow';
import { EmptyState, ListCardSegment, QueryView, Screen, SectionHeader, VirtualList } from '@/components/ui';
import { useInvitees } from '@/hooks/meetings/useMeetings';
import type { StackScreenProps } from '@/types/navigation';

export function MeetingInviteesScreen({ navigation, route }: StackScreenProps<'MeetingInvitees'>): ReactElement {
  const { t } = useTranslation();
  const query = useInvitees(route.params.meetingId);
  return (
    <Screen title={t('meetings.invitees.title')}>
      <QueryView query={query}>
        {(people) => (
          <VirtualList
            items={people}
            query={query}
            keyExtractor={(person) => person.id}
            header={<SectionHeader title={t('meetings.tally.total', { count: people.length })} />}
            renderItem={({ item: person, index }) => (
              <ListCardSegment
                isFirst={index === 0}
                isLast={index === people.length - 1}
                dividerInset={PERSON_ROW_INSET}
              >
                <PersonRow
                  person={person}
                  onPress={
                    person.active ? () => navigation.navigate('PersonDetail', { personId: person.id }) : undefined
                  }
                />
              </ListCardSegment>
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
