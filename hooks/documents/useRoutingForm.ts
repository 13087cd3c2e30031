import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAttachment, type AttachmentField } from '@/hooks/documents/useAttachment';
import { useDeleteDraft, useSaveDraft } from '@/hooks/documents/useDraftMutations';
import { useSendDocument } from '@/hooks/documents/useSendDocument';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { showPickerError } from '@/services/api/formErrors';
import type { DocumentCreate, DocumentDetail } from '@/services/api/generated';
import { resolveRoutingForm } from '@/services/documents/routingFormResolver';
import type { DocumentUpload } from '@/services/documents/upload';
import { requestConfirmation, showErrorMessage } from '@/services/feedback';
import { getInitialValues } from '@/utils/documents/formValues';

export interface RoutingFormState {
  form: UseFormReturn<DocumentCreate>;
  attachmentField: AttachmentField;
  uploadProgress: number | null;
  submitRouting(): Promise<void>;
  submitDraft(): Promise<void>;
  confirmDraftDeletion(): Promise<void>;
}

/** `source` is a draft to finish or a document to resubmit. */
export function useRoutingForm(source: DocumentDetail | undefined): RoutingFormState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [documentId] = useState(() => (source?.state === 'draft' ? source.id : randomUUID()));
  const [defaultValues] = useState(() => getInitialValues(source, Date.now()));
  const form = useForm({ resolver: resolveRoutingForm, defaultValues });
  const attachmentField = useAttachment(source);
  const sender = useSendDocument(attachmentField.showFailure);
  const draftSaver = useSaveDraft();
  const deleteDraft = useDeleteDraft(documentId);
  // While the routing is being sent it is in the action queue, so leaving the form loses nothing.
  const { disableGuard } = useDiscardGuard(
    (form.formState.isDirty || attachmentField.isDirty) && sender.uploadProgress === null,
  );
  const { attachment } = attachmentField;

  function buildUpload(values: DocumentCreate): DocumentUpload {
    return {
      fields: { ...values, id: documentId, fileSourceId: attachment?.fileSourceId },
      file: attachment?.localFile,
    };
  }

  function openSentTab(): void {
    disableGuard();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Documents', params: { tab: 'sent' } }));
  }

  const submitRouting = form.handleSubmit(
    (values) => {
      if (attachment) {
        sender.sendDocument(buildUpload(values), openSentTab);
      } else {
        showErrorMessage(t('documents.form.fileRequired'));
      }
    },
    (errors) => showPickerError(errors, { dueAt: errors.dueAt?.message, recipientIds: errors.recipientIds?.message }),
  );

  async function submitDraft(): Promise<void> {
    if (await form.trigger(['title', 'referenceNumber'], { shouldFocus: true })) {
      draftSaver.saveDraft(buildUpload(form.getValues()), openSentTab);
    }
  }

  async function confirmDraftDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('documents.form.deleteDraftTitle'),
      message: t('documents.form.deleteDraftMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteDraft.mutate(undefined, { onSuccess: openSentTab });
    }
  }

  return {
    form,
    attachmentField,
    uploadProgress: sender.uploadProgress ?? draftSaver.uploadProgress,
    submitRouting,
    submitDraft,
    confirmDraftDeletion,
  };
}
