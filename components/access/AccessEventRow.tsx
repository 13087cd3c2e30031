import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, IconContainer, ListRow, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { AccessEventResponse } from '@/services/api/generated';

const RESULT_BADGES = {
  allowed: { tone: 'success', icon: 'checkmark' },
  denied: { tone: 'error', icon: 'close' },
} as const;

export function AccessEventRow({ event, onPress }: { event: AccessEventResponse; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeWithSeconds } = useDateFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <ListRow
      leading={event.personName ? <Avatar name={event.personName} /> : <IconContainer icon="help" tone="neutral" />}
      title={event.personName ?? t('access.log.unknownPerson')}
      isTitleStrong
      maxTitleLines={2}
      subtitle={
        <>
          {event.doorName}
          {event.reason && (
            <>
              {isNarrowScreen ? '\n' : ' · '}
              <Typography variant="bodySmall" color="error">
                {t(`access.denialReasons.${event.reason}`)}
              </Typography>
            </>
          )}
        </>
      }
      trailing={
        <View style={styles.outcome}>
          <Badge {...RESULT_BADGES[event.result]} label={t(`access.results.${event.result}`)} />
          <Typography variant="bodySmall" color="textSecondary" style={styles.time}>
            {formatTimeWithSeconds(event.at)}
          </Typography>
        </View>
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'flex-end', gap: spacing.xxs },
  time: { fontVariant: ['tabular-nums'] },
});
