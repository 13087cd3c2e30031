import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import type { DocumentDetail, DocumentResponse, InboxTab } from '@/services/api/generated';
import { flattenPages } from '@/services/api/paging';
import { getDocumentDetailOptions, getInboxOptions } from '@/services/documents/queries';
import { getDocumentFileUri } from '@/services/offline/documentFiles';

export function useInbox(
  tab: InboxTab,
  { search, enabled }: { search?: string; enabled?: boolean },
): UseInfiniteQueryResult<DocumentResponse[]> {
  return useInfiniteQuery({ ...getInboxOptions(tab, search), enabled, select: flattenPages });
}

export function useDocumentDetail(documentId: string): UseQueryResult<DocumentDetail> {
  return useQuery(getDocumentDetailOptions(documentId));
}

/** Return the URI of the document's file on the phone. The query is disabled without a file. */
export function useDocumentFile(document: DocumentResponse | undefined): UseQueryResult<string> {
  const services = useServices();
  const { id, fileType, fileUrl } = document ?? {};
  return useQuery({
    queryKey: ['documentFile', id],
    queryFn: id && fileType && fileUrl ? () => getDocumentFileUri(services, { id, fileType, fileUrl }) : skipToken,
    // The file cache answers offline, and a sent document's file never changes.
    networkMode: 'always',
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    refetchOnReconnect: true,
    gcTime: 0,
  });
}
