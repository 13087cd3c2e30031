import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from '@/components/home/ShortcutTile';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import type { DiningSummary } from '@/services/api/generated';
import { getDayOffset } from '@/utils/dates';

export function DiningTile({ summary }: { summary?: DiningSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatClockTime, formatDay, formatInstant } = useDateFormatter();
  const now = useNow();

  function formatCutoff(cutoffAt: string): string {
    switch (getDayOffset(cutoffAt, now)) {
      case 0:
        return t('dining.tiles.closesToday', { time: formatClockTime(cutoffAt) });
      case 1:
        return t('dining.closesAt', { time: formatInstant(cutoffAt) });
      default:
        // A date with a time does not fit on the tile's line.
        return t('dining.tiles.closesOn', { day: formatDay(cutoffAt) });
    }
  }

  return (
    <ShortcutTile
      icon="restaurant-outline"
      tone="warning"
      label={t('dining.title')}
      status={summary && (summary.nextCutoffAt ? formatCutoff(summary.nextCutoffAt) : t('dining.tiles.nothingOpen'))}
      onPress={() => navigation.navigate('Dining')}
    />
  );
}

export function DiningManagerTiles({ summary }: { summary?: DiningSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ShortcutTile
        icon="reader-outline"
        tone="warning"
        label={t('dining.editor.title')}
        status={
          summary && t(summary.isNextWeekPublished ? 'dining.tiles.nextWeekPublished' : 'dining.tiles.nextWeekMissing')
        }
        statusColor={summary?.isNextWeekPublished ? undefined : 'warning'}
        onPress={() => navigation.navigate('MenuEditor')}
      />
      <ShortcutTile
        icon="pie-chart-outline"
        tone="warning"
        label={t('dining.counts.title')}
        status={summary && t('dining.tiles.lunchCount', { count: summary.todayLunchCount ?? 0 })}
        onPress={() => navigation.navigate('MealCounts')}
      />
    </>
  );
}
