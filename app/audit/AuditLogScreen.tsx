import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditEventList } from '@/components/audit/AuditEventList';
import { AuditEventSheet } from '@/components/audit/AuditEventSheet';
import { AuditFilterBar } from '@/components/audit/AuditFilterBar';
import { QueryView, Screen } from '@/components/ui';
import { useAuditEvents, type AuditEntity, type AuditFilter } from '@/hooks/audit/useAuditEvents';
import type { AuditEventResponse } from '@/services/api/generated';

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<AuditFilter>({});
  const [openEvent, setOpenEvent] = useState<AuditEventResponse | null>(null);
  const query = useAuditEvents(filter);

  function showEntityEvents(entity: AuditEntity): void {
    setOpenEvent(null);
    setFilter({ entity });
  }

  return (
    <Screen title={t('audit.title')} toolbar={<AuditFilterBar filter={filter} onChange={setFilter} />}>
      <QueryView query={query} skeleton="avatarRows">
        {(events) => (
          <AuditEventList
            events={events}
            query={query}
            onOpenEvent={setOpenEvent}
            onClearFilter={() => setFilter({})}
          />
        )}
      </QueryView>
      {openEvent && (
        <AuditEventSheet event={openEvent} onSelectEntity={showEntityEvents} onClose={() => setOpenEvent(null)} />
      )}
    </Screen>
  );
}
