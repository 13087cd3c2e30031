import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Icon, Row, Typography } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';
import { useToggleBooking, type BookableMenu } from '@/hooks/dining/useMealBookings';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useTheme } from '@/hooks/useTheme';

/** The button that books or cancels a meal, or the booking's state once the meal is locked. */
export function BookingControl({ menu }: { menu: BookableMenu }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay } = useDateFormatter();
  const toggleBooking = useToggleBooking();
  const mealName = { day: formatDay(menu.date), meal: t(`dining.meals.${menu.meal}`) };

  if (menu.isLocked) {
    const status = t(menu.isBooked ? 'dining.booked' : 'dining.notBooked');
    return (
      <Row
        accessible
        role="group"
        aria-label={t('dining.lockedLabel', { ...mealName, status })}
        gap={spacing.xs}
        style={[styles.lockedState, { backgroundColor: colors.surfaceVariant }]}
      >
        <Icon name="lock-closed-outline" size={16} />
        <Typography color="textSecondary">{status}</Typography>
      </Row>
    );
  }
  return (
    <Button
      isCompact
      variant={menu.isBooked ? 'success' : 'tonal'}
      icon={menu.isBooked ? 'checkmark' : 'add'}
      label={t(menu.isBooked ? 'dining.booked' : 'dining.book')}
      accessibilityLabel={t(menu.isBooked ? 'dining.bookedLabel' : 'dining.bookLabel', mealName)}
      onPress={() => toggleBooking(menu)}
    />
  );
}

const styles = StyleSheet.create({
  lockedState: {
    minHeight: sizes.minTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
});
