import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { revokeCurrentAuthSession } from '@/services/api/generated';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const signOut = useMutation({
    meta: { showsErrorInline: true, isReadOnly: true },
    mutationFn: () => revokeCurrentAuthSession(),
    onSettled: session.endSession,
  });
  return (
    <Button
      variant="destructive"
      icon="log-out-outline"
      label={t('profile.signOut')}
      isLoading={signOut.isPending}
      onPress={signOut.mutate}
    />
  );
}
