import { useTranslation } from 'react-i18next';

import { useFileExport } from '@/hooks/useFileExport';
import { exportRoutingSlip } from '@/services/api/generated';
import { showInfo } from '@/services/feedback';

/** Return a function that shares the document's routing slip. */
export function useSlipExport(documentId: string): () => void {
  const { t } = useTranslation();
  const path = { document_id: documentId };
  const { exportFile } = useFileExport((options) => exportRoutingSlip({ ...options, path }));
  return () => {
    showInfo(t('documents.exportSlip.inProgress'));
    exportFile();
  };
}
