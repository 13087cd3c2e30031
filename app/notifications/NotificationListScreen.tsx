import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotificationRow } from '@/components/notifications/NotificationRow';
import { EmptyState, QueryView, Row, Screen, TextButton, Typography, VirtualListCard } from '@/components/ui';
import { dividerInsets, sizes } from '@/constants/theme';
import {
  useIsUnread,
  useMarkAllRead,
  useNotifications,
  useOpenNotification,
  useUnreadCount,
} from '@/hooks/notifications/useNotifications';
import type { NotificationResponse } from '@/services/api/generated';
import { formatBadgeCount } from '@/utils/badgeCount';

export function NotificationListScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useNotifications();
  const openNotification = useOpenNotification();
  const isUnread = useIsUnread();

  function renderRow(notification: NotificationResponse): ReactElement {
    const { id, kind, subjectId } = notification;
    const target = { kind, subjectId, notificationId: isUnread(notification) ? id : undefined };
    return (
      <NotificationRow
        notification={notification}
        isUnread={isUnread(notification)}
        onPress={() => openNotification(target)}
      />
    );
  }

  return (
    <Screen title={t('notifications.title')}>
      <QueryView query={query} skeleton="avatarRows">
        {(notifications) => (
          <VirtualListCard
            items={notifications}
            query={query}
            header={notifications.length > 0 ? <UnreadHeader /> : undefined}
            keyExtractor={(notification) => notification.id}
            dividerInset={dividerInsets.avatar}
            renderRow={renderRow}
            emptyState={
              <EmptyState
                icon="notifications-outline"
                title={t('notifications.emptyTitle')}
                message={t('notifications.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function UnreadHeader(): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  return (
    <Row isJustified style={styles.header}>
      <Typography variant="bodySmall" color="textSecondary" isStrong>
        {unreadCount > 0
          ? t('notifications.unreadCount', { countLabel: formatBadgeCount(unreadCount) })
          : t('notifications.allRead')}
      </Typography>
      {unreadCount > 0 && (
        <TextButton icon="checkmark-done-outline" label={t('notifications.markAllRead')} onPress={markAllRead} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.minTouchTarget },
});
