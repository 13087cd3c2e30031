import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';

export function AccessPassButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="qr-code-outline"
      color="textPrimary"
      label={t('home.showPass')}
      onPress={() => navigation.navigate('AccessPass')}
    />
  );
}
