/** The online-only actions on a sent document. */
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import {
  addSigner,
  approveStep,
  dismissStep,
  reassignStep,
  returnStep,
  sendDocumentReminder,
  transferStep,
  withdrawDocument,
  type DocumentDetail,
} from '@/services/api/generated';
import { getDocumentDetailOptions } from '@/services/documents/queries';
import { showSuccess } from '@/services/feedback';

const DECISION_REQUESTS = { approve: approveStep, return: returnStep };
const ASSIGNMENT_REQUESTS = { transfer: transferStep, addSigner, reassign: reassignStep };

export type Decision = keyof typeof DECISION_REQUESTS;
export type Assignment = keyof typeof ASSIGNMENT_REQUESTS;

type DocumentMutation<Input> = UseMutationResult<{ data: DocumentDetail }, Error, Input>;

export function getCommentStorageKey(stepId: string, decision: Decision): string {
  return `documentComment.${stepId}.${decision}`;
}

export function useDecideStep(stepId: string, decision: Decision): DocumentMutation<{ comment: string }> {
  const { t } = useTranslation();
  const { recordStorage } = useServices();
  return useDocumentMutation(t(`documents.${decision}.done`), async (body) => {
    const response = await DECISION_REQUESTS[decision]({ path: { step_id: stepId }, body });
    void recordStorage.removeItem(getCommentStorageKey(stepId, 'approve'));
    void recordStorage.removeItem(getCommentStorageKey(stepId, 'return'));
    return response;
  });
}

export function useAssignStep(stepId: string, assignment: Assignment): DocumentMutation<{ personId: string }> {
  const { t } = useTranslation();
  return useDocumentMutation(t(`documents.${assignment}.done`), (body) =>
    ASSIGNMENT_REQUESTS[assignment]({ path: { step_id: stepId }, body }),
  );
}

export function useDismissStep(stepId: string): DocumentMutation<void> {
  const { t } = useTranslation();
  return useDocumentMutation(t('documents.dismiss.done'), () => dismissStep({ path: { step_id: stepId } }));
}

export function useSendReminder(documentId: string): DocumentMutation<void> {
  const { t } = useTranslation();
  const path = { document_id: documentId };
  return useDocumentMutation(t('documents.remind.done'), () => sendDocumentReminder({ path }));
}

export function useWithdrawDocument(documentId: string): DocumentMutation<void> {
  const { t } = useTranslation();
  const path = { document_id: documentId };
  return useDocumentMutation(t('documents.withdraw.done'), () => withdrawDocument({ path }));
}

function useDocumentMutation<Input>(
  successMessage: string,
  mutationFn: (input: Input) => Promise<{ data: DocumentDetail }>,
): DocumentMutation<Input> {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess({ data: document }) {
      // Without this, the outdated buttons would stay on screen until the refetch ends.
      queryClient.setQueryData(getDocumentDetailOptions(document.id).queryKey, document);
      showSuccess(successMessage);
      // An officeAdmin's access ends with their last reassignment.
      if (document.allowedActions.length === 0 && navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
}
