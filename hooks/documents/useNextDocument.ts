import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useDocumentFile } from '@/hooks/documents/useDocumentQueries';
import { useWaitingReadIds } from '@/hooks/documents/useQueuedDocumentActions';
import type { DocumentResponse, StepAction } from '@/services/api/generated';
import { flattenPages } from '@/services/api/paging';
import { getDocumentDetailOptions, getInboxOptions } from '@/services/documents/queries';

/** Return the first other document with a pending `action` step, and load its trail and file ahead of time. */
export function useNextDocument(documentId: string, action: StepAction | undefined): DocumentResponse | undefined {
  const { data } = useInfiniteQuery({
    ...getInboxOptions(action === 'read' ? 'toRead' : 'toSign'),
    enabled: action !== undefined,
  });
  const waitingReadIds = useWaitingReadIds();
  const candidates = action && data ? flattenPages(data) : [];
  const nextDocument = candidates.find(({ id }) => id !== documentId && !waitingReadIds.includes(id));

  useQuery({ ...getDocumentDetailOptions(nextDocument?.id ?? documentId), enabled: nextDocument !== undefined });
  useDocumentFile(nextDocument);
  return nextDocument;
}
