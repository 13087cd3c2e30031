import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton, Typography } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatWaitTime } from '@/utils/auth/waitTime';

/** A countdown to `resendAt`, in epoch milliseconds, and then the button that requests another code. */
export function ResendControl({ resendAt, onResend }: { resendAt: number; onResend: () => void }): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = Math.ceil((resendAt - useNow(1000)) / 1000);
  if (remainingSeconds <= 0) {
    return <TextButton label={t('auth.resend')} onPress={onResend} />;
  }
  return (
    <Typography variant="bodySmall" color="textSecondary">
      {t('auth.resendCountdown', { waitTime: formatWaitTime(t, remainingSeconds) })}
    </Typography>
  );
}
