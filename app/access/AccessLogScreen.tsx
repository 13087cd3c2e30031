import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessEventRow } from '@/components/access/AccessEventRow';
import { AccessLogFilters } from '@/components/access/AccessLogFilters';
import { DayHeader, EmptyState, IconButton, QueryView, Screen, VirtualListCard } from '@/components/ui';
import { dividerInsets } from '@/constants/theme';
import {
  useAccessEvents,
  useAccessEventsExport,
  useDayEventCounts,
  type AccessEventFilter,
} from '@/hooks/access/useAccessEvents';
import type { AccessEventResponse } from '@/services/api/generated';
import { toIsoDate } from '@/utils/dates';

export function AccessLogScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<AccessEventFilter>({});
  const query = useAccessEvents(filter);
  const { exportFile, isExporting } = useAccessEventsExport(filter);
  const isFiltered = Object.values(filter).some(Boolean);

  /** A row filters the log by its person. */
  function getEventPressHandler({ personId: id, personName: name }: AccessEventResponse): (() => void) | undefined {
    return id && name && !filter.person ? () => setFilter({ ...filter, person: { id, name } }) : undefined;
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon="search-outline"
      title={t('access.log.noMatchTitle')}
      message={t('access.log.noMatchMessage')}
      action={{ label: t('common.filters.clearAll'), onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyState icon="log-in-outline" title={t('access.log.emptyTitle')} message={t('access.log.emptyMessage')} />
  );

  return (
    <Screen
      title={t('access.log.title')}
      headerAction={
        <IconButton
          icon="download-outline"
          color="textPrimary"
          label={t('common.export')}
          isDisabled={isExporting}
          onPress={exportFile}
        />
      }
      toolbar={<AccessLogFilters filter={filter} onChange={(changes) => setFilter({ ...filter, ...changes })} />}
    >
      <QueryView query={query} skeleton="avatarRows">
        {(events) => (
          <VirtualListCard
            items={events}
            query={query}
            keyExtractor={(event) => event.id}
            dividerInset={dividerInsets.avatar}
            getSectionKey={({ at }) => toIsoDate(at)}
            renderSectionHeader={({ at }) => <EventDayHeader date={toIsoDate(at)} filter={filter} />}
            renderRow={(event) => <AccessEventRow event={event} onPress={getEventPressHandler(event)} />}
            emptyState={emptyState}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function EventDayHeader({ date, filter }: { date: string; filter: AccessEventFilter }): ReactElement {
  const { t } = useTranslation();
  const { data: counts } = useDayEventCounts(date, filter);
  return <DayHeader date={date} trailing={counts && t('access.log.dayCounts', counts)} />;
}
