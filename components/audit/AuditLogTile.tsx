import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from '@/components/home/ShortcutTile';

export function AuditLogTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ShortcutTile
      icon="shield-checkmark-outline"
      tone="primary"
      label={t('audit.title')}
      status={t('audit.tileStatus')}
      onPress={() => navigation.navigate('AuditLog')}
    />
  );
}
