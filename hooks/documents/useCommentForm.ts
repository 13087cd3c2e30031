import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { getCommentStorageKey, type Decision } from '@/hooks/documents/useDocumentMutations';
import { useServices } from '@/hooks/useServices';
import { createFormResolver } from '@/services/api/formResolver';
import type { StepDecision } from '@/services/api/generated';
import { validateStepDecision, validateStepReturn } from '@/services/api/generated/validators.gen';

/** The comment is stored as it is typed, so it survives a failed request, a closed sheet and a restart. */
export function useCommentForm(stepId: string, decision: Decision): UseFormReturn<StepDecision> {
  const { recordStorage } = useServices();
  const storageKey = getCommentStorageKey(stepId, decision);
  const form = useForm<StepDecision>({
    resolver: createFormResolver(decision === 'return' ? validateStepReturn : validateStepDecision),
    defaultValues: async () => ({ comment: (await recordStorage.getItem(storageKey)) ?? '' }),
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void recordStorage.setItem(storageKey, values.comment ?? ''),
      }),
    [subscribe, recordStorage, storageKey],
  );

  return form;
}
