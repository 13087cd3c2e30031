import { getDocument, listPendingSteps } from '@/services/api/generated';
import { getDocumentQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import type { AppServices } from '@/services/appServices';

import { getDocumentFileUri, MAX_FILE_CACHE_BYTES } from './documentFiles';

/**
 * Store the file and the trail of each document that awaits the user, earliest due first, until the file cache is full.
 * Resolves to the number of documents that are then available offline.
 */
export async function downloadPendingDocuments(
  services: AppServices,
  reportProgress: (completedCount: number, totalCount: number) => void,
): Promise<number> {
  const { data: steps } = await listPendingSteps();
  let totalBytes = 0;
  for (const [index, { documentId, fileType, fileUrl, sizeBytes }] of steps.entries()) {
    totalBytes += sizeBytes;
    if (totalBytes > MAX_FILE_CACHE_BYTES) {
      return index;
    }
    reportProgress(index, steps.length);
    const request = { path: { document_id: documentId } };
    const { data: document } = await getDocument(request);
    await getDocumentFileUri(services, { id: documentId, fileType, fileUrl });
    services.queryClient.setQueryData(getDocumentQueryKey(request), document);
  }
  return steps.length;
}
