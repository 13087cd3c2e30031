import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { AuditCategory, AuditEventResponse } from '@/services/api/generated';
import { listAuditEventsInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages, pagingOptions } from '@/services/api/paging';

/** The actor or the subject of an event. */
export interface AuditEntity {
  id: string;
  name: string;
}

export interface AuditFilter {
  category?: AuditCategory;
  entity?: AuditEntity;
  date?: string;
}

export function useAuditEvents({ category, entity, date }: AuditFilter): UseInfiniteQueryResult<AuditEventResponse[]> {
  return useInfiniteQuery({
    ...listAuditEventsInfiniteOptions({ query: { category, entityId: entity?.id, date } }),
    ...pagingOptions,
    select: flattenPages,
  });
}
