import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Typography } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useUnreadCount } from '@/hooks/notifications/useNotifications';
import { useTheme } from '@/hooks/useTheme';
import { formatBadgeCount } from '@/utils/badgeCount';

export function NotificationsButton(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        color="textPrimary"
        label={t('notifications.buttonLabel', { count: unreadCount })}
        onPress={() => navigation.navigate('NotificationList')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.errorFill }]}>
          <Typography variant="badgeCount" color="onPrimary" allowFontScaling={false} isCentered>
            {formatBadgeCount(unreadCount)}
          </Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.xxs,
    right: spacing.xxs,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
});
