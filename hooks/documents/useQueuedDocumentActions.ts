import { useTranslation } from 'react-i18next';

import { useEnqueueAction, useWaitingActions } from '@/hooks/offline/useActionQueue';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { DocumentDetail } from '@/services/api/generated';
import { showError, showInfo, showSuccess } from '@/services/feedback';
import { hasTask } from '@/utils/documents/steps';

interface QueuedDocumentActions {
  markRead(stepId: string): void;
  forwardDocument(personIds: string[]): void;
}

export function useQueuedDocumentActions({ id: documentId, title: subject }: DocumentDetail): QueuedDocumentActions {
  const { t } = useTranslation();
  const enqueueAction = useEnqueueAction();
  const isOnline = useIsOnline();

  function showResult(enqueuing: Promise<string>, successMessage: string): void {
    enqueuing.then(() => (isOnline ? showSuccess(successMessage) : showInfo(t('documents.queued'))), showError);
  }

  return {
    markRead: (stepId) =>
      showResult(
        enqueueAction({ type: 'markStepRead', payload: { stepId, documentId }, subject }),
        t('documents.markRead.done'),
      ),
    forwardDocument: (personIds) =>
      showResult(
        enqueueAction({ type: 'forwardDocument', payload: { documentId, personIds }, subject }),
        t('documents.forward.done', { count: personIds.length }),
      ),
  };
}

/** Return the ids of the documents that are marked read on the phone but not yet on the server. */
export function useWaitingReadIds(): string[] {
  return useWaitingActions('markStepRead').map(({ payload }) => payload.documentId);
}

/** Return the ids of the people to whom the document is forwarded on the phone but not yet on the server. */
export function useWaitingReaderIds(document: DocumentDetail): string[] {
  return useWaitingActions('forwardDocument')
    .flatMap(({ payload }) => (payload.documentId === document.id ? payload.personIds : []))
    .filter((personId) => !hasTask(document, personId, 'read'));
}
