import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, BottomBar, Button, Card, Screen, ScrollContent, Section, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { copyText } from '@/services/clipboard';
import type { StackScreenProps } from '@/types/navigation';

export function ReaderKeyScreen({ navigation, route }: StackScreenProps<'ReaderKey'>): ReactElement {
  const { door } = route.params;
  const { t } = useTranslation();
  const { serverUrl } = useServices();
  return (
    <Screen kind="form" title={t('access.readerKey.title')}>
      <ScrollContent>
        <Banner text={t('access.readerKey.warning', { name: door.name })} />
        <CredentialSection kind="address" value={`${serverUrl}/access/readers/${door.readerKey}`} />
        <CredentialSection kind="key" value={door.readerKey} />
      </ScrollContent>
      <BottomBar>
        <Button
          grow={1}
          label={t('access.readerKey.done')}
          onPress={() => navigation.popTo('DoorDetail', { doorId: door.id })}
        />
      </BottomBar>
    </Screen>
  );
}

function CredentialSection({ kind, value }: { kind: 'address' | 'key'; value: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t(`access.readerKey.${kind}.title`)}>
      <Card style={styles.card}>
        <Typography selectable isStrong>
          {value}
        </Typography>
        <Typography variant="bodySmall" color="textSecondary">
          {t(`access.readerKey.${kind}.hint`)}
        </Typography>
        <Button
          isCompact
          variant="tonal"
          icon="copy-outline"
          label={t(`access.readerKey.${kind}.copy`)}
          onPress={() => copyText(value, t('access.readerKey.copied'))}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
