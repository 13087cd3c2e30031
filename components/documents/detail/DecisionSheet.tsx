import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, FormField, IconText } from '@/components/ui';
import { useCommentForm } from '@/hooks/documents/useCommentForm';
import { useDecideStep, type Decision } from '@/hooks/documents/useDocumentMutations';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { DocumentDetail, RouteStepResponse } from '@/services/api/generated';
import { maxLengths } from '@/services/api/generated/limits.gen';
import { findNextSignStep } from '@/utils/documents/steps';

import { PhraseChips } from './PhraseChips';

interface DecisionSheetProps {
  document: DocumentDetail;
  step: RouteStepResponse;
  decision: Decision;
  onClose: () => void;
}

export function DecisionSheet({ document, step, decision, onClose }: DecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const decideStep = useDecideStep(step.id, decision);
  const form = useCommentForm(step.id, decision);
  const comment = useWatch({ control: form.control, name: 'comment' }) ?? '';
  const submitForm = form.handleSubmit(() => decideStep.mutate({ comment }, { onSuccess: onClose }));

  function getConsequence(): string {
    if (decision === 'return') {
      return t('documents.return.consequence', { name: document.senderName });
    }
    const nextStep = findNextSignStep(document, step);
    if (!nextStep) {
      return t('documents.approve.completes');
    }
    return nextStep.needsReassignment
      ? t('documents.approve.awaitsReassignment')
      : t('documents.approve.passesTo', { name: nextStep.assignee.name });
  }

  return (
    <BottomSheet
      title={t(`documents.${decision}.title`)}
      onClose={onClose}
      footer={
        <Button
          variant={decision === 'return' ? 'destructiveFilled' : 'primary'}
          label={t(`documents.${decision}.confirm`)}
          isLoading={decideStep.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormField
        control={form.control}
        name="comment"
        label={t(`documents.${decision}.title`)}
        isLabelHidden
        multiline
        placeholder={t(`documents.${decision}.placeholder`)}
        characterLimit={maxLengths.StepReturn.comment}
      />
      <PhraseChips
        phrases={Object.values(t(`documents.${decision}.phrases`, { returnObjects: true }))}
        comment={comment}
        onChange={(value) => form.setValue('comment', value, { shouldValidate: form.formState.isSubmitted })}
      />
      <IconText icon="arrow-forward-circle-outline">{getConsequence()}</IconText>
      {!isOnline && (
        <IconText icon="cloud-offline-outline" color="warning">
          {t('documents.detail.decisionNeedsConnection')}
        </IconText>
      )}
    </BottomSheet>
  );
}
