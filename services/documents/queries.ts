import type { InboxTab } from '@/services/api/generated';
import { getDocumentOptions, listDocumentsInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { pagingOptions } from '@/services/api/paging';

type InboxOptions = Pick<
  ReturnType<typeof listDocumentsInfiniteOptions>,
  'queryKey' | 'queryFn' | 'initialPageParam' | 'getNextPageParam'
>;

export function getInboxOptions(tab: InboxTab, search = ''): InboxOptions {
  const query = search ? { tab, search } : { tab };
  return { ...listDocumentsInfiniteOptions({ query }), ...pagingOptions, initialPageParam: { query } };
}

export function getDocumentDetailOptions(documentId: string): ReturnType<typeof getDocumentOptions> {
  return getDocumentOptions({ path: { document_id: documentId } });
}
