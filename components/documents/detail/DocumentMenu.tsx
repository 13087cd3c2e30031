import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssignmentPicker } from '@/components/documents/AssignmentPicker';
import { ActionSheet, IconButton } from '@/components/ui';
import { useSendReminder, useWithdrawDocument, type Assignment } from '@/hooks/documents/useDocumentMutations';
import { useSlipExport } from '@/hooks/documents/useSlipExport';
import type { DocumentDetail } from '@/services/api/generated';
import { requestConfirmation } from '@/services/feedback';
import { findActionableStep } from '@/utils/documents/steps';

/** Everyone who may open the document may export its slip. An officeAdmin who only reassigns has no menu action. */
export function hasMenuActions(document: DocumentDetail): boolean {
  return document.allowedActions.includes('exportSlip');
}

export function DocumentMenu({ document }: { document: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const sendReminder = useSendReminder(document.id);
  const withdrawDocument = useWithdrawDocument(document.id);
  const exportSlip = useSlipExport(document.id);
  const [isOpen, setIsOpen] = useState(false);
  const [assignment, setAssignment] = useState<Assignment | null>(null);
  const step = findActionableStep(document);

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('documents.withdraw.question'),
      message: t('documents.withdraw.consequence'),
      confirmLabel: t('documents.withdraw.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      withdrawDocument.mutate();
    }
  }

  const items = [
    { action: 'transfer', icon: 'swap-horizontal-outline', onPress: () => setAssignment('transfer') },
    { action: 'addSigner', icon: 'person-add-outline', onPress: () => setAssignment('addSigner') },
    { action: 'remind', icon: 'notifications-outline', onPress: () => sendReminder.mutate() },
    { action: 'exportSlip', icon: 'print-outline', onPress: exportSlip },
    { action: 'withdraw', icon: 'close-circle-outline', onPress: confirmWithdrawal, isDestructive: true },
  ] as const;
  const sheetActions = items
    .filter(({ action }) => document.allowedActions.includes(action))
    .map(({ action, ...item }) => ({
      ...item,
      label: t(`documents.${action}.label`),
      description: t(`documents.${action}.description`),
    }));

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="textPrimary"
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={t('common.more')} actions={sheetActions} onClose={() => setIsOpen(false)} />}
      {assignment && step && (
        <AssignmentPicker document={document} step={step} assignment={assignment} onClose={() => setAssignment(null)} />
      )}
    </>
  );
}
