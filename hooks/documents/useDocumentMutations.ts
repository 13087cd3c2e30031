/** The online-only actions on a step. */
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type {
  DismissStepData,
  DocumentDetail,
  Options,
  ReturnStepData,
  TransferStepData,
} from '@/services/api/generated';
import {
  addSignerMutation,
  approveStepMutation,
  dismissStepMutation,
  reassignStepMutation,
  returnStepMutation,
  transferStepMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { getDocumentDetailOptions } from '@/services/documents/queries';
import { showSuccess } from '@/services/feedback';

const DECISION_MUTATIONS = { approve: approveStepMutation, return: returnStepMutation };
const ASSIGNMENT_MUTATIONS = {
  transfer: transferStepMutation,
  addSigner: addSignerMutation,
  reassign: reassignStepMutation,
};

export type Decision = keyof typeof DECISION_MUTATIONS;
export type Assignment = keyof typeof ASSIGNMENT_MUTATIONS;

type DocumentMutation<Variables> = UseMutationResult<DocumentDetail, unknown, Variables>;

/** Run a request that returns the changed document, and show `successMessage`. */
export function useDocumentMutation<Variables>(
  { mutationFn }: Pick<UseMutationOptions<DocumentDetail, unknown, Variables>, 'mutationFn'>,
  successMessage: string,
): DocumentMutation<Variables> {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(document) {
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

export function useDecideStep(decision: Decision): DocumentMutation<Options<ReturnStepData>> {
  const { t } = useTranslation();
  return useDocumentMutation<Options<ReturnStepData>>(DECISION_MUTATIONS[decision](), t(`documents.${decision}.done`));
}

export function useAssignStep(assignment: Assignment): DocumentMutation<Options<TransferStepData>> {
  const { t } = useTranslation();
  return useDocumentMutation(ASSIGNMENT_MUTATIONS[assignment](), t(`documents.${assignment}.done`));
}

export function useDismissStep(): DocumentMutation<Options<DismissStepData>> {
  const { t } = useTranslation();
  return useDocumentMutation(dismissStepMutation(), t('documents.dismiss.done'));
}
