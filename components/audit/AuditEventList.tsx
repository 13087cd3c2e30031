import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayHeader, EmptyState, VirtualListCard, type VirtualListProps } from '@/components/ui';
import { dividerInsets } from '@/constants/theme';
import type { AuditEventResponse } from '@/services/api/generated';
import { toIsoDate } from '@/utils/dates';

import { AuditEventRow } from './AuditEventRow';

interface AuditEventListProps {
  events: AuditEventResponse[];
  query: VirtualListProps<AuditEventResponse>['query'];
  onOpenEvent: (event: AuditEventResponse) => void;
  onClearFilter: () => void;
}

/** Events in one card for each day. */
export function AuditEventList({ events, query, onOpenEvent, onClearFilter }: AuditEventListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <VirtualListCard
      items={events}
      query={query}
      keyExtractor={(event) => event.id}
      emptyState={
        <EmptyState
          icon="search-outline"
          title={t('audit.emptyTitle')}
          message={t('audit.emptyMessage')}
          action={{ label: t('common.filters.clearAll'), onPress: onClearFilter }}
        />
      }
      dividerInset={dividerInsets.avatar}
      getSectionKey={({ at }) => toIsoDate(at)}
      renderSectionHeader={({ at }) => <DayHeader date={at} />}
      renderRow={(event) => <AuditEventRow event={event} onPress={() => onOpenEvent(event)} />}
    />
  );
}
