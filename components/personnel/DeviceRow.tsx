import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, IconContainer, ListRow } from '@/components/ui';
import { useRevokeAuthSession } from '@/hooks/personnel/useAuthSessions';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { AuthSessionResponse } from '@/services/api/generated';
import { requestConfirmation } from '@/services/feedback';

/** The current device has no button: it signs out from the Me tab, which checks for queued actions first. */
export function DeviceRow({ authSession }: { authSession: AuthSessionResponse }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant, formatRelativeDay } = useDateFormatter();
  const revokeAuthSession = useRevokeAuthSession();
  const { id, isCurrent, createdAt, lastUsedAt } = authSession;
  const name = authSession.deviceName || t('personnel.devices.unnamed');

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('personnel.devices.confirmTitle', { name }),
      message: t('personnel.devices.confirmMessage'),
      confirmLabel: t('personnel.devices.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      revokeAuthSession.mutate(id);
    }
  }

  return (
    <ListRow
      leading={<IconContainer icon="phone-portrait-outline" tone={isCurrent ? 'primary' : 'neutral'} />}
      title={name}
      isTitleStrong
      subtitle={t('personnel.devices.usage', {
        signInTime: formatInstant(createdAt),
        // The server records use at most once a day.
        lastUsedDay: formatRelativeDay(lastUsedAt),
      })}
      actions={
        !isCurrent && (
          <IconButton
            icon="log-out-outline"
            color="error"
            fill="errorContainer"
            label={t('personnel.devices.signOutDevice', { name })}
            isDisabled={revokeAuthSession.isPending}
            onPress={confirmSignOut}
          />
        )
      }
    />
  );
}
