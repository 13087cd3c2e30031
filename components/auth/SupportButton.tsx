import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui';
import { useAgency } from '@/hooks/agency/useAgency';
import { usePhoneActions } from '@/hooks/usePhoneActions';

/** Calls the agency's support phone. Renders nothing until an administrator sets one. */
export function SupportButton(): ReactElement | null {
  const { t } = useTranslation();
  const { callPhone } = usePhoneActions();
  const phone = useAgency().data?.supportPhone;
  return phone ? (
    <TextButton icon="call-outline" label={t('auth.supportPhone', { phone })} onPress={() => callPhone(phone)} />
  ) : null;
}
