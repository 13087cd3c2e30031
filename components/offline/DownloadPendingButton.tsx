import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useDownloadPending } from '@/hooks/offline/useDownloadPending';

export function DownloadPendingButton(): ReactElement {
  const { t } = useTranslation();
  const { downloadPending, isDownloading } = useDownloadPending();
  return (
    <IconButton
      icon="download-outline"
      color="textPrimary"
      label={t('offline.download.label')}
      isDisabled={isDownloading}
      onPress={downloadPending}
    />
  );
}
