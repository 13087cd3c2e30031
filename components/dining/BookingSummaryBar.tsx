import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomBar, Row, Typography } from '@/components/ui';
import type { PersonalMenu } from '@/services/api/generated';
import { getWeekDates, shiftIsoDate } from '@/utils/dates';

/** The bookings in the week of `date`, and in the next week, because the list above continues into it. */
export function BookingSummaryBar({ date, menus }: { date: string; menus: PersonalMenu[] }): ReactElement {
  const { t } = useTranslation();
  const nextWeekCount = countWeekBookings(menus, shiftIsoDate(date, 7));

  return (
    <BottomBar>
      <Row isJustified wraps style={styles.summary}>
        <Typography>
          <Trans
            i18nKey="dining.weekBookingCount"
            count={countWeekBookings(menus, date)}
            components={{ highlight: <Typography color="primaryText" isStrong /> }}
          />
          {nextWeekCount > 0 && t('dining.nextWeekBookingCount', { count: nextWeekCount })}
        </Typography>
        <Typography variant="bodySmall" color="textSecondary">
          {t('dining.cancelHint')}
        </Typography>
      </Row>
    </BottomBar>
  );
}

function countWeekBookings(menus: PersonalMenu[], date: string): number {
  const weekDates = getWeekDates(date);
  return menus.filter((menu) => menu.isBooked && weekDates.includes(menu.date)).length;
}

const styles = StyleSheet.create({
  summary: { flex: 1, rowGap: 0 },
});
