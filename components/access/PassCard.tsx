import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Card, Divider, Row, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useCurrentPerson } from '@/hooks/auth/useCurrentPerson';
import type { AccessPass } from '@/services/access/queries';
import { joinDetails } from '@/utils/text';

import { PassCode } from './PassCode';

/** The name and title are truncated, so that the code fits on the screen without scrolling. */
export function PassCard({ pass }: { pass: AccessPass }): ReactElement {
  const { t } = useTranslation();
  const person = useCurrentPerson();
  return (
    <Card style={styles.card}>
      <Row gap={spacing.lg} style={styles.holder}>
        <Avatar name={person.name} size={48} tone="primaryFilled" />
        <View style={styles.identity}>
          <Typography variant="titleLarge" numberOfLines={1}>
            {person.name}
          </Typography>
          <Typography variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {joinDetails(person.departmentName, person.title)}
          </Typography>
        </View>
        <Badge tone="success" icon="checkmark" label={t('access.pass.valid')} />
      </Row>
      <Divider />
      <PassCode personId={person.id} pass={pass} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  holder: { marginBottom: spacing.md },
  identity: { flex: 1 },
});
