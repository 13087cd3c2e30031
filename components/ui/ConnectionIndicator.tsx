import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Icon } from './Icon';
import { IconText } from './IconText';

const appearances = {
  online: { icon: 'cloud-done-outline', color: 'success' },
  offline: { icon: 'cloud-offline-outline', color: 'warning' },
} as const;

export function ConnectionIndicator({ isLabelHidden }: { isLabelHidden: boolean }): ReactElement {
  const { t } = useTranslation();
  const state = useIsOnline() ? 'online' : 'offline';
  const { icon, color } = appearances[state];
  const label = t(`common.${state}`);
  return isLabelHidden ? (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} color={color} />
    </View>
  ) : (
    <IconText variant="caption" icon={icon} color={color}>
      {label}
    </IconText>
  );
}
