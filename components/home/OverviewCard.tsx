import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LeaderBadge } from '@/components/people/LeaderBadge';
import { Avatar, Badge, Card, Divider, Row, StatRow, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useCurrentPerson, useHasRole } from '@/hooks/auth/useCurrentPerson';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useNow } from '@/hooks/useNow';
import type { HomeResponse } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

export function OverviewCard({ summary }: { summary: HomeResponse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const person = useCurrentPerson();
  const isOfficeAdmin = useHasRole('officeAdmin');
  const { formatDay, formatPattern } = useDateFormatter();
  const now = useNow();
  const isNarrowScreen = useIsNarrowScreen();

  const counts = [
    {
      label: t('home.pendingSign'),
      value: summary.pendingSignCount,
      onPress: () => navigation.navigate('Tabs', { screen: 'Documents', params: { tab: 'toSign' } }),
    },
    {
      label: t('home.unconfirmedMeetings'),
      value: summary.unconfirmedMeetingCount,
      onPress: () => navigation.navigate('Tabs', { screen: 'Meetings', params: { tab: 'unconfirmed' } }),
    },
    { label: t('home.todayMeals'), value: summary.todayMealCount, onPress: () => navigation.navigate('Dining') },
  ];

  return (
    <Card style={styles.card}>
      <Row gap={spacing.lg}>
        <Avatar name={person.name} size={48} tone="primaryFilled" />
        <View style={styles.identity}>
          <Row wraps style={styles.nameRow}>
            <Typography variant="titleLarge" numberOfLines={2}>
              {person.name}
            </Typography>
            {person.isLeader ? <LeaderBadge /> : isOfficeAdmin && <Badge label={t('home.adminBadge')} tone="primary" />}
          </Row>
          <Typography variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {joinDetails(person.departmentName, person.title) || t('home.welcome')}
          </Typography>
        </View>
        {!isNarrowScreen && (
          <View style={styles.date}>
            <Typography variant="bodySmall" isStrong>
              {formatDay(now)}
            </Typography>
            <Typography variant="bodySmall" color="textSecondary">
              {formatPattern(now, 'EEEE')}
            </Typography>
          </View>
        )}
      </Row>
      <Divider />
      <StatRow
        stats={counts.map((count) => ({ ...count, color: count.value > 0 ? 'primaryText' : 'textSecondary' }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingBottom: spacing.lg },
  identity: { flex: 1 },
  nameRow: { rowGap: 0 },
  date: { alignItems: 'flex-end', gap: spacing.xs },
});
