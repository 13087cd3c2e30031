import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonPicker } from '@/components/people/PersonPicker';
import { Button } from '@/components/ui';
import { useCurrentPerson } from '@/hooks/auth/useCurrentPerson';
import { useHasWideActionBar } from '@/hooks/documents/useHasWideActionBar';
import { useQueuedDocumentActions, useWaitingReaderIds } from '@/hooks/documents/useQueuedDocumentActions';
import type { DocumentDetail, PersonResponse } from '@/services/api/generated';
import { hasTask } from '@/utils/documents/steps';

export function ForwardButton({ document }: { document: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const currentPerson = useCurrentPerson();
  const hasIcon = useHasWideActionBar();
  const { forwardDocument } = useQueuedDocumentActions(document);
  const waitingReaderIds = useWaitingReaderIds(document);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function getDisabledReason({ id }: PersonResponse): string | undefined {
    if (id === document.senderId) {
      return t('documents.picker.isSender');
    }
    const isParticipant = id === currentPerson.id || hasTask(document, id, 'read') || waitingReaderIds.includes(id);
    return isParticipant ? t('documents.picker.isParticipant') : undefined;
  }

  return (
    <>
      <Button
        variant="secondary"
        grow={1}
        icon={hasIcon ? 'arrow-redo-outline' : undefined}
        label={t('documents.forward.label')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PersonPicker
          title={t('documents.forward.pickerTitle')}
          mode="multiple"
          allowsDepartments
          getDisabledReason={getDisabledReason}
          onConfirm={(people) => forwardDocument(people.map(({ id }) => id))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
