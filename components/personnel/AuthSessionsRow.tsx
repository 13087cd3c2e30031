import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useAuthSessions } from '@/hooks/personnel/useAuthSessions';

export function AuthSessionsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: authSessions } = useAuthSessions();
  return (
    <ListRow
      icon="phone-portrait-outline"
      title={t('personnel.devices.title')}
      value={authSessions && t('personnel.devices.count', { count: authSessions.length })}
      onPress={() => navigation.navigate('AuthSessions')}
    />
  );
}
