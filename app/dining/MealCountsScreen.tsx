import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MealCountTable } from '@/components/dining/MealCountTable';
import { MealTotalsCard } from '@/components/dining/MealTotalsCard';
import { BottomBar, Button, QueryView, Screen, WeekStrip } from '@/components/ui';
import { useMealCounts, useMealCountsExport } from '@/hooks/dining/useMealCounts';
import { useMenus } from '@/hooks/dining/useMenus';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { MealCountPeriod } from '@/services/api/generated';
import { toIsoDate } from '@/utils/dates';

export function MealCountsScreen(): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(() => toIsoDate(Date.now()));
  const query = useMealCounts(date);
  const { menus } = useMenus(date);
  const dayMenus = menus.filter((menu) => menu.date === date);
  return (
    <Screen
      title={t('dining.counts.title')}
      toolbar={<WeekStrip value={date} markedDates={menus.map((menu) => menu.date)} onChange={setDate} />}
    >
      <QueryView query={query} skeleton="detail">
        {(counts) => (
          <MealCountTable
            {...counts}
            date={date}
            query={query}
            header={<MealTotalsCard date={date} totals={counts.totals} menus={dayMenus} />}
          />
        )}
      </QueryView>
      <BottomBar>
        <ExportButton date={date} period="week" />
        <ExportButton date={date} period="day" />
      </BottomBar>
    </Screen>
  );
}

function ExportButton({ date, period }: { date: string; period: MealCountPeriod }): ReactElement {
  const { t } = useTranslation();
  const { exportFile, isExporting } = useMealCountsExport(date, period);
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Button
      grow={1}
      variant={period === 'day' ? 'primary' : 'secondary'}
      icon={isNarrowScreen ? undefined : 'download-outline'}
      label={t(`dining.counts.export.${period}`)}
      isLoading={isExporting}
      onPress={exportFile}
    />
  );
}
