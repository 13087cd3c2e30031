import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceRow } from '@/components/personnel/DeviceRow';
import { ListCard, QueryView, Screen, ScrollContent, Section, Typography } from '@/components/ui';
import { dividerInsets } from '@/constants/theme';
import { useAuthSessions } from '@/hooks/personnel/useAuthSessions';
import type { AuthSessionResponse } from '@/services/api/generated';

export function AuthSessionsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAuthSessions();
  return (
    <Screen title={t('personnel.devices.title')}>
      <QueryView query={query} skeleton="avatarRows">
        {(authSessions) => (
          <ScrollContent onRefresh={query.refetch}>
            <DeviceSection
              title={t('personnel.devices.current')}
              authSessions={authSessions.filter(({ isCurrent }) => isCurrent)}
            />
            <DeviceSection
              title={t('personnel.devices.others')}
              authSessions={authSessions.filter(({ isCurrent }) => !isCurrent)}
            />
            <Typography variant="bodySmall" color="textSecondary">
              {t('personnel.devices.hint')}
            </Typography>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

interface DeviceSectionProps {
  title: string;
  authSessions: AuthSessionResponse[];
}

function DeviceSection({ title, authSessions }: DeviceSectionProps): ReactElement | null {
  if (authSessions.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ListCard dividerInset={dividerInsets.avatar}>
        {authSessions.map((authSession) => (
          <DeviceRow key={authSession.id} authSession={authSession} />
        ))}
      </ListCard>
    </Section>
  );
}
