import type { DocumentCreate, DocumentDetail } from '@/services/api/generated';
import { hasElapsed } from '@/utils/dates';

/** Return the form's initial values: empty, a draft's, or those of a document to resubmit. */
export function getInitialValues(source: DocumentDetail | undefined, now: number): DocumentCreate {
  if (!source) {
    return { title: '', referenceNumber: '', mode: 'sign', urgency: 'normal', dueAt: null, recipientIds: [] };
  }
  const { title, referenceNumber, mode, urgency, dueAt } = source;
  const isDraft = source.state === 'draft';
  // A step skipped for any other reason was replaced or dismissed.
  const recipientSteps = source.steps.filter(
    ({ isRequired, skipReason }) => isRequired && (skipReason === null || skipReason === 'cancellation'),
  );
  return {
    title,
    referenceNumber,
    mode,
    urgency,
    dueAt: hasElapsed(dueAt, now) && !isDraft ? null : dueAt,
    recipientIds: [...new Set(recipientSteps.map(({ personId }) => personId))],
    previousDocumentId: isDraft ? source.previousDocumentId : source.id,
  };
}
