import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BookingControl } from '@/components/dining/BookingControl';
import { MenuDayList, type MealEntry } from '@/components/dining/MenuDayList';
import {
  BottomBar,
  EmptyState,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  Typography,
  WaitingBadge,
  WeekStrip,
} from '@/components/ui';
import { useBookableMenus } from '@/hooks/dining/useMealBookings';
import { useMenus } from '@/hooks/dining/useMenus';
import { useSelectedDate } from '@/hooks/dining/useSelectedDate';
import { getWeekDates, shiftIsoDate } from '@/utils/dates';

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
  const weekDates = getWeekDates(selectedDate);
  const weekBookings = menus.filter((menu) => menu.isBooked && weekDates.includes(menu.date));

  function getEntries(date: string): MealEntry[] {
    return listedMenus
      .filter((menu) => menu.date === date)
      .map((menu) => ({
        meal: menu.meal,
        menu,
        badge: menu.isWaiting ? <WaitingBadge /> : undefined,
        control: <BookingControl menu={menu} />,
      }));
  }

  return (
    <Screen
      title={t('dining.title')}
      toolbar={
        <WeekStrip value={selectedDate} markedDates={weekBookings.map(({ date }) => date)} onChange={selectDate} />
      }
    >
      <QueryView query={query}>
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
      {listedMenus.length > 0 && <WeekSummaryBar bookingCount={weekBookings.length} />}
    </Screen>
  );
}

function WeekSummaryBar({ bookingCount }: { bookingCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomBar>
      <Row isJustified wraps style={styles.summary}>
        <Typography>
          <Trans
            i18nKey="dining.weekBookingCount"
            count={bookingCount}
            components={{ highlight: <Typography color="primaryText" isStrong /> }}
          />
        </Typography>
        <Typography variant="bodySmall" color="textSecondary">
          {t('dining.cancelHint')}
        </Typography>
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, rowGap: 0 },
});
