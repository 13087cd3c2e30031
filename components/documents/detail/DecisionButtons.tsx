import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { Decision } from '@/hooks/documents/useDocumentMutations';
import type { FileDisplay } from '@/hooks/documents/useFileDisplay';
import { useHasWideActionBar } from '@/hooks/documents/useHasWideActionBar';
import type { DocumentDetail, RouteStepResponse } from '@/services/api/generated';

import { CompleteStepButton } from './CompleteStepButton';
import { DecisionSheet } from './DecisionSheet';

interface DecisionButtonsProps {
  document: DocumentDetail;
  step: RouteStepResponse;
  fileDisplay: FileDisplay;
}

export function DecisionButtons({ document, step, fileDisplay }: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const hasIcons = useHasWideActionBar();
  const [decision, setDecision] = useState<Decision | null>(null);
  return (
    <>
      <Button
        variant="destructive"
        grow={1}
        icon={hasIcons ? 'arrow-undo-outline' : undefined}
        label={t('documents.return.label')}
        onPress={() => setDecision('return')}
      />
      <CompleteStepButton
        fileDisplay={fileDisplay}
        icon={hasIcons ? 'checkmark' : undefined}
        label={t('documents.approve.label')}
        onPress={() => setDecision('approve')}
      />
      {decision && (
        <DecisionSheet document={document} step={step} decision={decision} onClose={() => setDecision(null)} />
      )}
    </>
  );
}
