import { useTranslation } from 'react-i18next';

import { useQueuedActions } from '@/hooks/offline/useActionQueue';
import { useServices } from '@/hooks/useServices';
import { requestConfirmation, type ConfirmationOptions } from '@/services/feedback';

/** Return the function that signs out after a confirmation. Unlike a forced sign-out, it deletes the queued actions. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { session, actionQueue } = useServices();
  const actions = useQueuedActions();

  function getConfirmationOptions(): ConfirmationOptions {
    if (actions.length === 0) {
      return {
        title: t('offline.signOut.title'),
        message: t('offline.signOut.message'),
        confirmLabel: t('profile.signOut'),
      };
    }
    return {
      title: t('offline.signOut.waitingTitle', { count: actions.length }),
      message: t('offline.signOut.waitingMessage'),
      confirmLabel: t('offline.signOut.discardAndSignOut'),
    };
  }

  return async () => {
    if (await requestConfirmation({ ...getConfirmationOptions(), isDestructive: true })) {
      await actionQueue.removeActions(actions.map(({ id }) => id));
      await session.endSession();
    }
  };
}
