import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { i18n } from '@/config/i18n';
import { requestConfirmation } from '@/services/feedback';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('common.discardTitle'),
    message: i18n.t('common.discardMessage'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    isDestructive: true,
  });
}

/** Ask before an edited form's screen is closed. Call `disableGuard` after a save, before navigating. */
export function useDiscardGuard(isDirty: boolean): { disableGuard: () => void } {
  const navigation = useNavigation();
  const isDisabled = useRef(false);
  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabled.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  return {
    disableGuard: () => {
      isDisabled.current = true;
    },
  };
}
