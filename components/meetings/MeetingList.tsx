import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayHeader, EmptyState, QueryView, VirtualListCard } from '@/components/ui';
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
    <QueryView query={query} skeleton="rows">
      {(meetings) => (
        <VirtualListCard
          key={tab}
          items={meetings}
          query={query}
          keyExtractor={(meeting) => meeting.id}
          dividerInset={MEETING_ROW_INSET}
          getSectionKey={({ startAt }) => toIsoDate(startAt)}
          renderSectionHeader={({ startAt }) => <DayHeader date={startAt} />}
          renderRow={renderRow}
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
