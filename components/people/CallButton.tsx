import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { usePhoneActions } from '@/hooks/usePhoneActions';

const variants = {
  plain: { color: 'primaryText', fill: 'transparent' },
  tonal: { color: 'primaryText', fill: 'primaryContainer' },
  filled: { color: 'onPrimary', fill: 'primary' },
} as const;

interface CallButtonProps {
  person: { name: string; phone: string | null };
  variant?: keyof typeof variants;
  onDialerOpened?: () => void;
}

export function CallButton({
  person: { name, phone },
  variant = 'plain',
  onDialerOpened,
}: CallButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { callPhone } = usePhoneActions();
  if (!phone) {
    return null;
  }

  const startCall = async (): Promise<void> => {
    if (await callPhone(phone)) {
      onDialerOpened?.();
    }
  };
  return (
    <IconButton
      {...variants[variant]}
      icon="call-outline"
      label={t('common.callPerson', { name })}
      onPress={startCall}
    />
  );
}
