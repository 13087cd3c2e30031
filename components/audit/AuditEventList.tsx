import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PERSON_ROW_INSET } from '@/components/people/PersonRow';
import { DayHeader, EmptyState, ListCardSegment, VirtualList } from '@/components/ui';
import type { AuditEventResponse } from '@/services/api/generated';
import { getDayOffset } from '@/utils/dates';

import { AuditEventRow } from './AuditEventRow';

function isSameDay(event: AuditEventResponse, otherEvent: AuditEventResponse | undefined): boolean {
  return otherEvent !== undefined && getDayOffset(event.at, otherEvent.at) === 0;
}

interface AuditEventListProps {
  events: AuditEventResponse[];
  query: ComponentProps<typeof VirtualList>['query'];
  onOpenEvent: (event: AuditEventResponse) => void;
  onClearFilter: () => void;
}

/** Events in one card for each day. */
export function AuditEventList({ events, query, onOpenEvent, onClearFilter }: AuditEventListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <VirtualList
      items={events}
      query={query}
      keyExtractor={(event) => event.id}
      emptyState={
        <EmptyState
          icon="search-outline"
          title={t('audit.emptyTitle')}
          message={t('audit.emptyMessage')}
          action={{ label: t('audit.clearFilters'), onPress: onClearFilter }}
        />
      }
      renderItem={({ item: event, index }) => {
        const isFirstOfDay = !isSameDay(event, events[index - 1]);
        return (
          <>
            {isFirstOfDay && <DayHeader date={event.at} />}
            <ListCardSegment
              isFirst={isFirstOfDay}
              isLast={!isSameDay(event, events[index + 1])}
              dividerInset={PERSON_ROW_INSET}
            >
              <AuditEventRow event={event} onPress={() => onOpenEvent(event)} />
            </ListCardSegment>
          </>
        );
      }}
    />
  );
}
