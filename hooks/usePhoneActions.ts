import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { copyText } from '@/services/clipboard';
import { requestConfirmation } from '@/services/feedback';

interface PhoneActions {
  /** Resolves to whether the dialer opened. */
  callPhone(phone: string): Promise<boolean>;
  composeSms(phone: string): Promise<boolean>;
  copyPhone(phone: string): Promise<void>;
}

export function usePhoneActions(): PhoneActions {
  const { t } = useTranslation();
  const { openUrl } = useServices();

  const copyPhone = (phone: string): Promise<void> => copyText(phone, t('common.phoneCopied'));

  async function openPhoneUrl(scheme: 'tel' | 'sms', phone: string): Promise<boolean> {
    try {
      await openUrl(`${scheme}:${encodeURIComponent(phone.replace(/\s/g, ''))}`);
      return true;
    } catch {
      const title = t(scheme === 'tel' ? 'common.cannotCall' : 'common.cannotText');
      if (await requestConfirmation({ title, message: phone, confirmLabel: t('common.copyPhone') })) {
        await copyPhone(phone);
      }
      return false;
    }
  }

  return {
    callPhone: (phone) => openPhoneUrl('tel', phone),
    composeSms: (phone) => openPhoneUrl('sms', phone),
    copyPhone,
  };
}
