import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from '@/components/home/ShortcutTile';
import type { AccessSummary } from '@/services/api/generated';

export function AccessPassTile({ summary }: { summary?: AccessSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = summary?.grantedDoorCount ?? 0;
  return (
    <ShortcutTile
      icon="qr-code-outline"
      tone="success"
      label={t('access.pass.title')}
      status={summary && (count > 0 ? t('access.tiles.grantedDoorCount', { count }) : t('access.tiles.noGrant'))}
      onPress={() => navigation.navigate('AccessPass')}
    />
  );
}

export function AccessManagerTiles({ summary }: { summary?: AccessSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { doorCount, todayDeniedCount } = summary ?? {};
  return (
    <>
      <ShortcutTile
        icon="key-outline"
        tone="success"
        label={t('access.doors.title')}
        status={
          summary && (doorCount ? t('access.tiles.doorCount', { count: doorCount }) : t('access.doors.emptyTitle'))
        }
        onPress={() => navigation.navigate('DoorList')}
      />
      <ShortcutTile
        icon="log-in-outline"
        tone="success"
        label={t('access.log.title')}
        status={
          summary &&
          (todayDeniedCount ? t('access.tiles.deniedCount', { count: todayDeniedCount }) : t('access.tiles.noDenial'))
        }
        statusColor={todayDeniedCount ? 'error' : undefined}
        onPress={() => navigation.navigate('AccessLog')}
      />
    </>
  );
}
