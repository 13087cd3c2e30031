import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { IconText } from './IconText';

export function ConnectionIndicator(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <IconText
      variant="caption"
      icon={isOnline ? 'cloud-done-outline' : 'cloud-offline-outline'}
      color={isOnline ? 'success' : 'warning'}
    >
      {t(isOnline ? 'common.online' : 'common.offline')}
    </IconText>
  );
}
