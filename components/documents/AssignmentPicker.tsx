import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonPicker } from '@/components/people/PersonPicker';
import { useCurrentPerson } from '@/hooks/auth/useCurrentPerson';
import { useAssignStep, type Assignment } from '@/hooks/documents/useDocumentMutations';
import type { DocumentDetail, PersonResponse, RouteStepResponse } from '@/services/api/generated';
import { requestConfirmation } from '@/services/feedback';
import { hasTask } from '@/utils/documents/steps';

interface AssignmentPickerProps {
  document: DocumentDetail;
  step: RouteStepResponse;
  assignment: Assignment;
  onClose: () => void;
}

/** Pick the person for a transfer, an added signature or a reassignment, then ask for confirmation. */
export function AssignmentPicker({ document, step, assignment, onClose }: AssignmentPickerProps): ReactElement {
  const { t } = useTranslation();
  const currentPerson = useCurrentPerson();
  const assignStep = useAssignStep(step.id, assignment);

  function getDisabledReason({ id }: PersonResponse): string | undefined {
    if (hasTask(document, id, step.action)) {
      return t('documents.picker.isParticipant');
    }
    if (assignment === 'transfer' && [document.senderId, document.authorId].includes(id)) {
      return t('documents.picker.isSender');
    }
    return id === currentPerson.id && id !== document.senderId ? t('documents.picker.isSelf') : undefined;
  }

  async function confirmAssignment({ id: personId, name }: PersonResponse): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`documents.${assignment}.question`, { name }),
      message: t(`documents.${assignment}.consequence`, { name }),
      confirmLabel: t(`documents.${assignment}.label`),
    });
    if (isConfirmed) {
      assignStep.mutate({ personId });
    }
  }

  return (
    <PersonPicker
      title={t(`documents.${assignment}.label`)}
      mode="single"
      getDisabledReason={getDisabledReason}
      onConfirm={([person]) => person && confirmAssignment(person)}
      onClose={onClose}
    />
  );
}
