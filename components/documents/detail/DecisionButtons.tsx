import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { Decision } from '@/hooks/documents/useDocumentMutations';
import { useHasWideActionBar } from '@/hooks/documents/useHasWideActionBar';
import type { DocumentDetail, RouteStepResponse } from '@/services/api/generated';

import { DecisionSheet } from './DecisionSheet';

export function DecisionButtons(props: { document: DocumentDetail; step: RouteStepResponse }): ReactElement {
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
      <Button
        grow={6}
        icon={hasIcons ? 'checkmark' : undefined}
        label={t('documents.approve.label')}
        onPress={() => setDecision('approve')}
      />
      {decision && <DecisionSheet {...props} decision={decision} onClose={() => setDecision(null)} />}
    </>
  );
}
