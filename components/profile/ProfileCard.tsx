import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LeaderBadge } from '@/components/people/LeaderBadge';
import { Avatar, Badge, Card, Divider, Row, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useCurrentPerson } from '@/hooks/auth/useCurrentPerson';
import { formatPhone } from '@/utils/phone';
import { joinDetails } from '@/utils/text';

const roleTones = { staff: 'neutral', officeAdmin: 'primary', affairsManager: 'teal' } as const;

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const person = useCurrentPerson();
  const position = joinDetails(person.departmentName, person.title);
  const displayedRoles = person.roles.length > 1 ? person.roles.filter((role) => role !== 'staff') : person.roles;
  return (
    <Card style={styles.card}>
      <Row gap={spacing.xl}>
        <Avatar name={person.name} size={72} tone="primaryFilled" />
        <View style={styles.identity}>
          <Typography variant="titleLarge">{person.name}</Typography>
          {position !== '' && (
            <Typography variant="bodySmall" color="textSecondary">
              {position}
            </Typography>
          )}
          <Typography variant="bodySmall" color="textSecondary">
            {formatPhone(person.phone)}
          </Typography>
        </View>
      </Row>
      <Divider />
      <Row>
        <Typography variant="bodySmall" color="textSecondary">
          {t('profile.roles')}
        </Typography>
        <Row wraps style={styles.badges}>
          {person.isLeader && <LeaderBadge />}
          {displayedRoles.map((role) => (
            <Badge key={role} label={t(`roles.${role}`)} tone={roleTones[role]} />
          ))}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingBottom: spacing.lg },
  identity: { flex: 1, gap: spacing.xxs },
  badges: { flex: 1, justifyContent: 'flex-end' },
});
