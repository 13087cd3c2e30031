import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingControl } from '@/components/dining/BookingControl';
import { BookingSummaryBar } from '@/components/dining/BookingSummaryBar';
import { BookingWaitingBadge } from '@/components/dining/BookingWaitingBadge';
import { MenuDayList, type MealEntry } from '@/components/dining/MenuDayList';
import { EmptyState, QueryView, Screen, ScrollContent, WeekStrip } from '@/components/ui';
import { useBookableMenus } from '@/hooks/dining/useMealBookings';
import { useMenus } from '@/hooks/dining/useMenus';
import { useSelectedDate } from '@/hooks/dining/useSelectedDate';
import { shiftIsoDate } from '@/utils/dates';

// The list continues past Sunday, so tomorrow's meals are always on the first screen.
const LISTED_DAY_COUNT = 7;

export function DiningScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedDate, selectDate] = useSelectedDate();
  const { query, menus: syncedMenus } = useMenus(selectedDate);
  const menus = useBookableMenus(syncedMenus);

  const endDate = shiftIsoDate(selectedDate, LISTED_DAY_COUNT);
  const listedMenus = menus.filter(({ date }) => date >= selectedDate && date < endDate);
  const listedDates = [...new Set([selectedDate, ...listedMenus.map(({ date }) => date)])];
  const bookedDates = menus.filter((menu) => menu.isBooked).map((menu) => menu.date);

  function getEntries(date: string): MealEntry[] {
    return listedMenus
      .filter((menu) => menu.date === date)
      .map((menu) => ({
        meal: menu.meal,
        menu,
        badge: <BookingWaitingBadge isWaiting={menu.isWaiting} />,
        control: <BookingControl menu={menu} />,
      }));
  }

  return (
    <Screen
      title={t('dining.title')}
      toolbar={<WeekStrip value={selectedDate} markedDates={bookedDates} onChange={selectDate} />}
    >
      <QueryView query={query} skeleton="rows">
        {() => (
          <ScrollContent key={selectedDate} onRefresh={query.refetch}>
            {listedMenus.length > 0 ? (
              <MenuDayList dates={listedDates} getEntries={getEntries} />
            ) : (
              <EmptyState icon="restaurant-outline" title={t('dining.emptyTitle')} message={t('dining.emptyMessage')} />
            )}
          </ScrollContent>
        )}
      </QueryView>
      {listedMenus.length > 0 && <BookingSummaryBar date={selectedDate} menus={menus} />}
    </Screen>
  );
}
