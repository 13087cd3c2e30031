import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from './Badge';

/** Marks the result of a queued action that the server has not confirmed yet. */
export function WaitingBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('common.waitingToSync')} tone="warning" icon="cloud-upload-outline" />;
}
