import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

export function CancellationBanner(): ReactElement {
  const { t } = useTranslation();
  return <Banner isFullWidth tone="error" icon="close-circle-outline" text={t('errors.meeting_cancelled')} />;
}
