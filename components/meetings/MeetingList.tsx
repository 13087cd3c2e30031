import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayHeader, EmptyState, ListCardSegment, QueryView, VirtualList } from '@/components/ui';
import { useHasRole } from '@/hooks/auth/useCurrentPerson';
import { useMeetingList } from '@/hooks/meetings/useMeetings';
import type { MeetingListItem, MeetingTab } from '@/services/api/generated';
import { toIsoDate } from '@/utils/dates';

import { MeetingBadge, UnconfirmedCountBadge } from './MeetingBadge';
import { MEETING_ROW_INSET, MeetingRow } from './MeetingRow';

interface MeetingListProps {
  tab: MeetingTab;
  /** Rows show and open the tally even for a meeting to which the administrator is invited. */
  prefersTally?: boolean;
}

/** Meetings grouped by day. */
export function MeetingList({ tab, prefersTally }: MeetingListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMeetingList(tab);
  const suggestsCreating = useHasRole('officeAdmin') && tab === 'upcoming';

  function renderRow(meeting: MeetingListItem): ReactElement {
    const { id, state, allowedActions, invitation, unconfirmedCount } = meeting;
    const showsTally = allowedActions.includes('viewTally') && (prefersTally || !invitation);
    const sentRoute = showsTally ? 'MeetingTally' : 'MeetingDetail';
    return (
      <MeetingRow
        meeting={meeting}
        badge={
          showsTally && unconfirmedCount !== null ? (
            <UnconfirmedCountBadge count={unconfirmedCount} />
          ) : (
            <MeetingBadge meeting={meeting} />
          )
        }
        onPress={() => navigation.navigate(state === 'draft' ? 'MeetingPreview' : sentRoute, { meetingId: id })}
      />
    );
  }

  return (
    <QueryView query={query}>
      {(meetings) => (
        <VirtualList
          key={tab}
          items={meetings}
          query={query}
          keyExtractor={(meeting) => meeting.id}
          renderItem={({ item: meeting, index }) => {
            const isFirst = !isSameDay(meeting, meetings[index - 1]);
            const isLast = !isSameDay(meeting, meetings[index + 1]);
            return (
              <>
                {isFirst && <DayHeader date={meeting.startAt} />}
                <ListCardSegment isFirst={isFirst} isLast={isLast} dividerInset={MEETING_ROW_INSET}>
                  {renderRow(meeting)}
                </ListCardSegment>
              </>
            );
          }}
          emptyState={
            <EmptyState
              icon="calendar-outline"
              title={t(`meetings.list.${tab}.emptyTitle`)}
              message={t(`meetings.list.${suggestsCreating ? 'created' : tab}.emptyMessage`)}
            />
          }
        />
      )}
    </QueryView>
  );
}

function isSameDay(meeting: MeetingListItem, other: MeetingListItem | undefined): boolean {
  return other !== undefined && toIsoDate(meeting.startAt) === toIsoDate(other.startAt);
}
