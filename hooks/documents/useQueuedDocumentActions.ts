import { useTranslation } from 'react-i18next';

import { useEnqueueAction, useWaitingActions } from '@/hooks/offline/useActionQueue';
import type { DocumentDetail } from '@/services/api/generated';
import { showQueuedResult } from '@/services/feedback';
import { hasTask } from '@/utils/documents/steps';

interface QueuedDocumentActions {
  markRead(stepId: string): Promise<void>;
  forwardDocument(personIds: string[]): Promise<void>;
}

export function useQueuedDocumentActions({ id: documentId, title: subject }: DocumentDetail): QueuedDocumentActions {
  const { t } = useTranslation();
  const enqueueAction = useEnqueueAction();

  return {
    async markRead(stepId) {
      await enqueueAction({ type: 'markStepRead', payload: { stepId, documentId }, subject });
      showQueuedResult(t('documents.markRead.done'));
    },
    async forwardDocument(personIds) {
      await enqueueAction({ type: 'forwardDocument', payload: { documentId, personIds }, subject });
      showQueuedResult(t('documents.forward.done', { count: personIds.length }));
    },
  };
}

/** Return the ids of the documents that are marked read on the phone but not yet on the server. */
export function useLocallyReadDocumentIds(): string[] {
  return useWaitingActions('markStepRead').map(({ payload }) => payload.documentId);
}

export function useIsReadWaiting(documentId: string): boolean {
  return useLocallyReadDocumentIds().includes(documentId);
}

/** Return the ids of the people to whom the document is forwarded on the phone but not yet on the server. */
export function useWaitingReaderIds(document: DocumentDetail): string[] {
  return useWaitingActions('forwardDocument')
    .flatMap(({ payload }) => (payload.documentId === document.id ? payload.personIds : []))
    .filter((personId) => !hasTask(document, personId, 'read'));
}
