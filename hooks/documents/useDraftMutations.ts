import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocumentMutation } from '@/hooks/documents/useDocumentMutations';
import { useServices } from '@/hooks/useServices';
import {
  saveDocumentDraft,
  type DeleteDocumentDraftData,
  type DocumentDetail,
  type Options,
} from '@/services/api/generated';
import { deleteDocumentDraftMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { buildUploadRequest, type DocumentUpload } from '@/services/documents/upload';

interface DraftSaver {
  saveDraft(upload: DocumentUpload, onSaved: () => void): void;
  /** From 0 to 1 while the draft is being saved; otherwise null. */
  uploadProgress: number | null;
}

export function useSaveDraft(): DraftSaver {
  const { t } = useTranslation();
  const device = useServices();
  const [uploadProgress, reportProgress] = useState(0);

  async function uploadDraft({ fields: { id, ...fields }, file }: DocumentUpload): Promise<DocumentDetail> {
    const request = await buildUploadRequest(fields, { device, attachment: file ?? null, reportProgress });
    return (await saveDocumentDraft({ ...request, path: { document_id: id } })).data;
  }

  const { mutate, isPending } = useDocumentMutation({ mutationFn: uploadDraft }, t('documents.form.draftSaved'));
  return {
    saveDraft: (upload, onSaved) => mutate(upload, { onSuccess: onSaved }),
    uploadProgress: isPending ? uploadProgress : null,
  };
}

export function useDeleteDraft(): UseMutationResult<void, Error, Options<DeleteDocumentDraftData>> {
  return useMutation(deleteDocumentDraftMutation());
}
