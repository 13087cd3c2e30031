import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { deleteDocumentDraft, saveDocumentDraft } from '@/services/api/generated';
import { getDocumentDetailOptions } from '@/services/documents/queries';
import { buildUploadRequest, type DocumentUpload } from '@/services/documents/upload';
import { showSuccess } from '@/services/feedback';

interface DraftSaver {
  saveDraft(upload: DocumentUpload, onSaved: () => void): void;
  /** From 0 to 1 while the draft is being saved; otherwise null. */
  uploadProgress: number | null;
}

export function useSaveDraft(): DraftSaver {
  const { t } = useTranslation();
  const device = useServices();
  const queryClient = useQueryClient();
  const [uploadProgress, reportProgress] = useState(0);

  const { mutate, isPending } = useMutation({
    async mutationFn({ fields: { id, ...fields }, file }: DocumentUpload) {
      const request = await buildUploadRequest(fields, { device, attachment: file ?? null, reportProgress });
      return saveDocumentDraft({ ...request, path: { document_id: id } });
    },
    onSuccess({ data: draft }) {
      // The form takes its initial values from this query, before any refetch.
      queryClient.setQueryData(getDocumentDetailOptions(draft.id).queryKey, draft);
      showSuccess(t('documents.form.draftSaved'));
    },
  });

  return {
    saveDraft: (upload, onSaved) => mutate(upload, { onSuccess: onSaved }),
    uploadProgress: isPending ? uploadProgress : null,
  };
}

export function useDeleteDraft(documentId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => deleteDocumentDraft({ path: { document_id: documentId } }) });
}
