import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { SmsSummary } from '@/services/api/generated';

export function SmsOutageBanner({ summary }: { summary: SmsSummary }): ReactElement | null {
  const { t } = useTranslation();
  if (!summary.isStalled && !summary.isGatewayFailing) {
    return null;
  }
  const text = summary.isStalled ? t('sms.outage.stalled') : t('sms.outage.gatewayFailing');
  return <Banner tone="error" icon="alert-circle-outline" text={text} />;
}
