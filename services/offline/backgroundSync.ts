import { onlineManager } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';

import { i18n } from '@/config/i18n';
import type { AppServices } from '@/services/appServices';
import { resolveLanguage } from '@/services/preferences';

/** Synchronize without the React tree, which otherwise restores the state and sets the language. */
export async function synchronizeInBackground(services: AppServices): Promise<void> {
  await services.restoreState();
  await i18n.changeLanguage(resolveLanguage(services.preferences.store.getState().language, getLocales()));
  // The system starts the task only with a network, and the last probe may date from before the app was suspended.
  onlineManager.setOnline(true);
  // A query that was paused offline resumes only in the foreground, and a fetch of the same query would wait for it.
  await services.queryClient.cancelQueries({ fetchStatus: 'paused' });
  // Sent first, so that the data which the sync stores shows their effect.
  await services.actionQueue.replayQueuedActions();
  await services.synchronize();
}
