import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from '@/components/home/ShortcutTile';
import type { SmsSummary } from '@/services/api/generated';

export function SmsAdminTiles({ summary }: { summary?: SmsSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ShortcutTile
        icon="stats-chart-outline"
        tone="indigo"
        label={t('sms.usage.title')}
        status={summary && t('sms.usage.tileStatus', { cost: summary.monthCost })}
        onPress={() => navigation.navigate('SmsUsage')}
      />
      <ShortcutTile
        icon="settings-outline"
        tone="primary"
        label={t('sms.settings.title')}
        status={t('sms.settings.tileStatus')}
        onPress={() => navigation.navigate('AgencySettings')}
      />
    </>
  );
}
