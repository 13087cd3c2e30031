import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { showSuccess } from '@/services/feedback';

/** Guard a form's unsaved edits, and return the function that reports a successful save and closes the screen. */
export function useCloseAfterSave(isDirty: boolean): (message?: string) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { disableGuard } = useDiscardGuard(isDirty);
  return (message = t('common.saved')) => {
    showSuccess(message);
    disableGuard();
    navigation.goBack();
  };
}
