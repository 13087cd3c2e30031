import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LeaderBadge } from '@/components/people/LeaderBadge';
import { Avatar, Button, Card, Row, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { usePhoneActions } from '@/hooks/usePhoneActions';
import type { PersonResponse } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

export function ContactCard({ person }: { person: PersonResponse }): ReactElement {
  const { t } = useTranslation();
  const { callPhone, composeSms, copyPhone } = usePhoneActions();
  const { phone } = person;
  const position = joinDetails(person.departmentName, person.title);
  return (
    <Card style={styles.card}>
      <Avatar name={person.name} size={72} />
      <Row style={styles.name}>
        <Typography role="heading" variant="titleLarge" isCentered>
          {person.name}
        </Typography>
        {person.isLeader && <LeaderBadge />}
      </Row>
      {position !== '' && (
        <Typography variant="bodySmall" color="textSecondary" isCentered>
          {position}
        </Typography>
      )}
      {phone !== null && (
        <Row wraps style={styles.actions}>
          <Button grow={1} icon="call-outline" label={t('directory.detail.call')} onPress={() => callPhone(phone)} />
          <Row style={styles.secondaryActions}>
            <Button
              grow={1}
              variant="tonal"
              icon="chatbubble-outline"
              label={t('directory.detail.sms')}
              onPress={() => composeSms(phone)}
            />
            <Button
              grow={1}
              variant="tonal"
              icon="copy-outline"
              label={t('directory.detail.copy')}
              onPress={() => copyPhone(phone)}
            />
          </Row>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.xxl },
  name: { maxWidth: '100%', marginTop: spacing.md },
  actions: { alignSelf: 'stretch', marginTop: spacing.xl },
  // On a narrow screen these two wrap together, below the call button.
  secondaryActions: { flexGrow: 2, flexShrink: 1 },
});
