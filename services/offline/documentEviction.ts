import type { InfiniteData, Query } from '@tanstack/react-query';

import { checkDocumentAccess, type DocumentResponse } from '@/services/api/generated';
import { getDocumentQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';
import type { AppServices } from '@/services/appServices';

import { deleteDocumentFiles, listCachedDocumentIds } from './documentFiles';
import { getOperationName } from './persistedQueries';

const ACCESS_CHECK_BATCH_SIZE = 1000;

function getCachedDocuments(query: Query): DocumentResponse[] {
  const { data } = query.state;
  if (data && getOperationName(query) === 'getDocument') {
    return [data as DocumentResponse];
  }
  if (data && getOperationName(query) === 'listDocuments') {
    return flattenPages(data as InfiniteData<{ items: DocumentResponse[] }>);
  }
  return [];
}

async function findInaccessibleIds(documentIds: string[]): Promise<Set<string>> {
  const inaccessibleIds = new Set(documentIds);
  for (let index = 0; index < documentIds.length; index += ACCESS_CHECK_BATCH_SIZE) {
    const body = { documentIds: documentIds.slice(index, index + ACCESS_CHECK_BATCH_SIZE) };
    const { data } = await checkDocumentAccess({ body });
    data.documentIds.forEach((id) => inaccessibleIds.delete(id));
  }
  return inaccessibleIds;
}

/** Delete the files and records of documents that were withdrawn, purged or handed to someone else. */
export async function evictInaccessibleDocuments({ cachedFiles, queryClient }: AppServices): Promise<void> {
  const documents = queryClient.getQueryCache().getAll().flatMap(getCachedDocuments);
  // A record without `fileUrl` already reflects that the file cannot be opened.
  const recordIds = documents.filter(({ fileUrl }) => fileUrl).map(({ id }) => id);
  const fileIds = await listCachedDocumentIds(cachedFiles);
  const inaccessibleIds = await findInaccessibleIds([...new Set([...recordIds, ...fileIds])]);
  if (inaccessibleIds.size === 0) {
    return;
  }
  await deleteDocumentFiles(cachedFiles, (documentId) => inaccessibleIds.has(documentId));
  for (const id of inaccessibleIds) {
    queryClient.removeQueries({ queryKey: getDocumentQueryKey({ path: { document_id: id } }), type: 'inactive' });
  }
  // Open screens refetch now, and the prefetch that follows replaces the stored lists.
  void queryClient.invalidateQueries();
}
