import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUploadProgress } from '@/hooks/offline/useActionQueue';
import { useServices } from '@/hooks/useServices';
import type { Failure } from '@/services/api/errors';
import type { DocumentUpload } from '@/services/documents/upload';
import { showInfo, showSuccess } from '@/services/feedback';
import type { QueuedAction } from '@/services/offline/actionQueue';

interface DocumentSender {
  sendDocument(upload: DocumentUpload, onAccepted: () => void): void;
  /** From 0 to 1 while the document is being sent; otherwise null. */
  uploadProgress: number | null;
}

/** Send a routing through the action queue, and follow its first attempt for as long as the form is open. */
export function useSendDocument(onRejected: (failure: Failure) => void): DocumentSender {
  const { t } = useTranslation();
  const { actionQueue } = useServices();
  const [actionId, setActionId] = useState('');
  const uploadProgress = useUploadProgress(actionId) ?? 0;

  /** Resolve to the action if it is still in the queue after the attempt. */
  async function attemptSend({ fields, file }: DocumentUpload): Promise<QueuedAction | undefined> {
    const id = await actionQueue.enqueueAction({
      type: 'sendDocument',
      payload: fields,
      subject: fields.title,
      attachment: file,
    });
    setActionId(id);
    await actionQueue.replayQueuedActions();
    return actionQueue.store.getState().actions.find((action) => action.id === id);
  }

  const { mutate, isPending } = useMutation({ mutationFn: attemptSend });

  function sendDocument(upload: DocumentUpload, onAccepted: () => void): void {
    // This callback does not run once the form is closed, so a later rejection stays in the queue with its file.
    mutate(upload, {
      onSuccess(action) {
        if (action?.failure) {
          void actionQueue.removeActions([action.id]);
          onRejected(action.failure);
          return;
        }
        if (action) {
          showInfo(t('common.savedOffline'));
        } else {
          showSuccess(t('documents.form.sent'));
        }
        onAccepted();
      },
    });
  }

  return { sendDocument, uploadProgress: isPending ? uploadProgress : null };
}
