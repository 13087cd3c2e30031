import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PERSON_ROW_INSET } from '@/components/people/PersonRow';
import { DeviceRow } from '@/components/personnel/DeviceRow';
import { ListCard, QueryView, Screen, ScrollContent, Typography } from '@/components/ui';
import { useAuthSessions } from '@/hooks/personnel/useAuthSessions';

export function AuthSessionsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAuthSessions();
  return (
    <Screen title={t('personnel.devices.title')}>
      <QueryView query={query}>
        {(authSessions) => (
          <ScrollContent onRefresh={query.refetch}>
            <ListCard dividerInset={PERSON_ROW_INSET}>
              {authSessions.map((authSession) => (
                <DeviceRow key={authSession.id} authSession={authSession} />
              ))}
            </ListCard>
            <Typography variant="bodySmall" color="textSecondary">
              {t('personnel.devices.hint')}
            </Typography>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
