import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button } from '@/components/ui';
import { useCurrentPerson } from '@/hooks/auth/useCurrentPerson';
import type { FileDisplay } from '@/hooks/documents/useFileDisplay';
import { useNextDocument } from '@/hooks/documents/useNextDocument';
import { useQueuedDocumentActions, useIsReadWaiting } from '@/hooks/documents/useQueuedDocumentActions';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { DocumentDetail } from '@/services/api/generated';
import { findActionableStep } from '@/utils/documents/steps';

import { CompleteStepButton } from './CompleteStepButton';
import { DecisionButtons } from './DecisionButtons';
import { ForwardButton } from './ForwardButton';

interface DocumentActionBarProps {
  document: DocumentDetail;
  fileDisplay: FileDisplay;
}

/** The reader's main action, followed by Forward. */
export function DocumentActionBar({ document, fileDisplay }: DocumentActionBarProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useDateFormatter();
  const personId = useCurrentPerson().id;
  const { markRead } = useQueuedDocumentActions(document);
  const isReadWaiting = useIsReadWaiting(document.id);
  const step = findActionableStep(document);
  const ownStep = step ?? document.steps.findLast(({ actorId }) => actorId === personId);
  const nextDocument = useNextDocument(document.id, ownStep?.action);
  const canForward = document.allowedActions.includes('forward');

  function renderMainAction(): ReactElement | null {
    if (step?.action === 'sign') {
      return <DecisionButtons document={document} step={step} fileDisplay={fileDisplay} />;
    }
    if (step && !isReadWaiting) {
      return (
        <CompleteStepButton
          fileDisplay={fileDisplay}
          icon="checkmark"
          label={t('documents.markRead.label')}
          onPress={() => markRead(step.id)}
        />
      );
    }
    if (document.allowedActions.includes('resubmit')) {
      const openForm = (): void => navigation.navigate('DocumentForm', { sourceId: document.id });
      return <Button grow={6} icon="create-outline" label={t('documents.detail.resubmit')} onPress={openForm} />;
    }
    if (nextDocument) {
      const openNext = (): void =>
        navigation.dispatch(StackActions.replace('DocumentDetail', { documentId: nextDocument.id }));
      return <Button grow={6} icon="arrow-forward" label={t('documents.detail.next')} onPress={openNext} />;
    }
    return null;
  }

  function getHint(): string | undefined {
    if (isReadWaiting) {
      return t('documents.markRead.waiting');
    }
    if (step && fileDisplay.status === 'failed' && !fileDisplay.hasSeenFile) {
      return t(`documents.detail.fileRequired.${step.action}`);
    }
    if (step && step.personId !== personId) {
      return t('documents.detail.signingFor', { name: step.assignee.name });
    }
    return ownStep?.actedAt ? t('documents.detail.actedAt', { time: formatInstant(ownStep.actedAt) }) : undefined;
  }

  const mainAction = renderMainAction();
  if (!mainAction && !canForward) {
    return null;
  }
  return (
    <BottomBar hint={getHint()}>
      {mainAction}
      {canForward && <ForwardButton document={document} />}
    </BottomBar>
  );
}
