import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';

export function LeaderBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('common.leader')} tone="indigo" />;
}
