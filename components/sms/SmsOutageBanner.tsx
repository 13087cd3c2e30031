import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { SmsSummary } from '@/services/api/generated';

export function SmsOutageBanner({ summary }: { summary: SmsSummary }): ReactElement | null {
  const { t } = useTranslation();
  return summary.isStalled ? <Banner tone="error" icon="alert-circle-outline" text={t('sms.outage')} /> : null;
}
