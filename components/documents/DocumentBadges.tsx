import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { DocumentResponse, Urgency } from '@/services/api/generated';

const STATE_TONES = { draft: 'primary', completed: 'success', returned: 'error', withdrawn: 'neutral' } as const;

export function UrgencyBadge({ urgency }: { urgency: Urgency }): ReactElement | null {
  const { t } = useTranslation();
  return urgency === 'urgent' ? <Badge label={t('documents.urgencies.urgent')} tone="errorFilled" /> : null;
}

/** The progress of a routing, or its state when it is not in progress. */
export function DocumentStatusBadge({ document }: { document: DocumentResponse }): ReactElement {
  const { t } = useTranslation();
  const { state, mode, completedStepCount, stepCount: total } = document;
  if (document.purgedAt) {
    return <Badge label={t('documents.states.purged')} />;
  }
  if (state !== 'routing') {
    return <Badge label={t(`documents.states.${state}`)} tone={STATE_TONES[state]} />;
  }
  if (document.needsReassignment) {
    return <Badge label={t('documents.trail.statuses.needsReassignment')} tone="warning" />;
  }
  const position = mode === 'sign' ? completedStepCount + 1 : completedStepCount;
  return <Badge label={t(`documents.progress.${mode}`, { position, total })} />;
}
