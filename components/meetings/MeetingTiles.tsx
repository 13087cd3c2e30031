import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from '@/components/home/ShortcutTile';
import type { MeetingsSummary } from '@/services/api/generated';

export function MeetingsTile({ summary }: { summary?: MeetingsSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = summary?.weekCount ?? 0;
  return (
    <ShortcutTile
      icon="calendar-outline"
      tone="indigo"
      label={t('meetings.home.meetings')}
      status={summary && (count > 0 ? t('meetings.home.weekCount', { count }) : t('meetings.home.noneThisWeek'))}
      onPress={() => navigation.navigate('Tabs', { screen: 'Meetings', params: { tab: 'upcoming' } })}
    />
  );
}

export function MeetingTallyTile({ summary }: { summary?: MeetingsSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = summary?.unconfirmedInviteeCount ?? 0;
  return (
    <ShortcutTile
      icon="megaphone-outline"
      tone="indigo"
      label={t('meetings.home.tallies')}
      status={
        summary && (count > 0 ? t('meetings.badges.unconfirmedCount', { count }) : t('meetings.home.noneUnconfirmed'))
      }
      statusColor={count > 0 ? 'warning' : undefined}
      onPress={() => navigation.navigate('MeetingTallyList')}
    />
  );
}
