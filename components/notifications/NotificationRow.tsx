import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, IconContainer, Row, Touchable, Typography } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { NotificationResponse } from '@/services/api/generated';
import { formatMenuTitle } from '@/utils/dining/menuTitle';
import { getSubjectType } from '@/utils/notifications/subjects';

const SUBJECT_ICONS = {
  document: { icon: 'document-text-outline', tone: 'primary' },
  meeting: { icon: 'calendar-outline', tone: 'indigo' },
  menu: { icon: 'restaurant-outline', tone: 'warning' },
  vehicleRequest: { icon: 'car-outline', tone: 'primary' },
} as const;

interface NotificationRowProps {
  notification: NotificationResponse;
  isUnread: boolean;
  onPress: () => void;
}

export function NotificationRow({ notification, isUnread, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dateFormatter = useDateFormatter();
  const { subjectTitle } = notification;
  const subjectType = getSubjectType(notification.kind);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconContainer {...SUBJECT_ICONS[subjectType]} />
      <View style={styles.text}>
        <Typography isStrong={isUnread}>{t(`notifications.kinds.${notification.kind}`)}</Typography>
        <Typography variant="bodySmall" color={isUnread ? 'textPrimary' : 'textSecondary'} numberOfLines={2}>
          {subjectType === 'menu' ? formatMenuTitle(subjectTitle, t, dateFormatter) : subjectTitle}
        </Typography>
        <Row>
          {subjectType === 'document' && notification.isUrgent && (
            <Badge label={t('notifications.urgent')} tone="errorFilled" />
          )}
          <Typography variant="caption" color="textSecondary">
            {dateFormatter.formatInstant(notification.createdAt)}
          </Typography>
        </Row>
      </View>
      {isUnread && (
        <View
          role="img"
          aria-label={t('notifications.unread')}
          style={[styles.unreadMark, { backgroundColor: colors.errorFill }]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
  unreadMark: { width: 8, height: 8, marginTop: spacing.md, borderRadius: radii.full },
});
