import { useQuery } from '@tanstack/react-query';

import { useDocumentFile, useInbox } from '@/hooks/documents/useDocumentQueries';
import { useLocallyReadDocumentIds } from '@/hooks/documents/useQueuedDocumentActions';
import type { DocumentResponse, StepAction } from '@/services/api/generated';
import { getDocumentDetailOptions } from '@/services/documents/queries';

/** Return the first other document with a pending `action` step, and load its trail and file ahead of time. */
export function useNextDocument(documentId: string, action: StepAction | undefined): DocumentResponse | undefined {
  const { data: documents } = useInbox(action === 'read' ? 'toRead' : 'toSign', { enabled: action !== undefined });
  const readDocumentIds = useLocallyReadDocumentIds();
  const nextDocument = action && documents?.find(({ id }) => id !== documentId && !readDocumentIds.includes(id));

  useQuery({ ...getDocumentDetailOptions(nextDocument?.id ?? documentId), enabled: nextDocument !== undefined });
  useDocumentFile(nextDocument);
  return nextDocument;
}
