import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { showInfo, showSuccess } from '@/services/feedback';
import { downloadPendingDocuments } from '@/services/offline/pendingDownloads';

export function useDownloadPending(): { downloadPending: () => void; isDownloading: boolean } {
  const { t } = useTranslation();
  const services = useServices();
  const mutation = useMutation({
    meta: { isReadOnly: true },
    mutationFn() {
      // The stored inbox must list what is downloaded, including in the tabs that are not open.
      void services.queryClient.invalidateQueries().then(services.synchronize);
      return downloadPendingDocuments(services, (completedCount, totalCount) =>
        showInfo(t('offline.download.progress', { documentNumber: completedCount + 1, totalCount })),
      );
    },
    onSuccess(count) {
      if (count > 0) {
        showSuccess(t('offline.download.completed', { count }));
      } else {
        showInfo(t('offline.download.nothingPending'));
      }
    },
  });
  return { downloadPending: () => mutation.mutate(), isDownloading: mutation.isPending };
}
