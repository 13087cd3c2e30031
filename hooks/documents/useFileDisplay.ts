import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useDocumentFile } from '@/hooks/documents/useDocumentQueries';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import type { DocumentDetail } from '@/services/api/generated';
import { deleteDocumentFiles } from '@/services/offline/documentFiles';

type DisplayStatus = 'loading' | 'displayed' | 'failed';

export interface FileDisplay {
  uriQuery: UseQueryResult<string>;
  /** `failed` after an error of the download or of the renderer. */
  status: DisplayStatus;
  /** The user's statement, which replaces a file that the renderer cannot display. */
  isReadOnPaper: boolean;
  /** Approve and Mark read require this. */
  hasSeenFile: boolean;
  setRenderStatus(status: DisplayStatus): void;
  setIsReadOnPaper(isReadOnPaper: boolean): void;
  reloadFile(): Promise<void>;
}

/** Track the download and rendering of a document's file, for the viewer and the action bar. */
export function useFileDisplay(document: DocumentDetail): FileDisplay {
  const uriQuery = useDocumentFile(document);
  const { cachedFiles } = useServices();
  const isOnline = useIsOnline();
  const [renderStatus, setRenderStatus] = useState<DisplayStatus>('loading');
  const [isReadOnPaper, setIsReadOnPaper] = useState(false);

  async function reloadFile(): Promise<void> {
    // The cached copy may be damaged. It is kept offline, where it cannot be replaced.
    if (isOnline) {
      await deleteDocumentFiles(cachedFiles, (documentId) => documentId === document.id);
    }
    await uriQuery.refetch();
    setRenderStatus('loading');
  }

  return {
    uriQuery,
    status: uriQuery.isError ? 'failed' : renderStatus,
    isReadOnPaper,
    hasSeenFile: renderStatus === 'displayed' || isReadOnPaper,
    setRenderStatus,
    setIsReadOnPaper,
    reloadFile,
  };
}
