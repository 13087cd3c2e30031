import type { InboxTab } from '@/services/api/generated';
import { getDocumentOptions, listDocumentsInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { pagingOptions } from '@/services/api/paging';

export function getInboxOptions(tab: InboxTab, search = ''): ReturnType<typeof listDocumentsInfiniteOptions> {
  return { ...listDocumentsInfiniteOptions({ query: search ? { tab, search } : { tab } }), ...pagingOptions };
}

export function getDocumentDetailOptions(documentId: string): ReturnType<typeof getDocumentOptions> {
  return getDocumentOptions({ path: { document_id: documentId } });
}
