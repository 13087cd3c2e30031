import { useTranslation } from 'react-i18next';

import { useDocumentMutation } from '@/hooks/documents/useDocumentMutations';
import { useFileExport } from '@/hooks/useFileExport';
import { exportRoutingSlip } from '@/services/api/generated';
import {
  sendDocumentReminderMutation,
  withdrawDocumentMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { requestConfirmation, showInfo } from '@/services/feedback';

interface MenuActions {
  sendReminder(): void;
  confirmWithdrawal(): Promise<void>;
  exportSlip(): void;
}

export function useMenuActions(documentId: string): MenuActions {
  const { t } = useTranslation();
  const path = { document_id: documentId };
  const reminder = useDocumentMutation(sendDocumentReminderMutation(), t('documents.remind.done'));
  const withdrawal = useDocumentMutation(withdrawDocumentMutation(), t('documents.withdraw.done'));
  const { exportFile } = useFileExport((options) => exportRoutingSlip({ ...options, path }));

  return {
    sendReminder() {
      reminder.mutate({ path });
    },
    async confirmWithdrawal() {
      const isConfirmed = await requestConfirmation({
        title: t('documents.withdraw.question'),
        message: t('documents.withdraw.consequence'),
        confirmLabel: t('documents.withdraw.label'),
        isDestructive: true,
      });
      if (isConfirmed) {
        withdrawal.mutate({ path });
      }
    },
    exportSlip() {
      showInfo(t('documents.exportSlip.inProgress'));
      exportFile();
    },
  };
}
