import { CancelledError, onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import { listUnreadNotificationsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { AppServices } from '@/services/appServices';
import { acknowledgeVisibleNotifications, presentNotifications } from '@/services/notifications/presentation';

import { evictInaccessibleDocuments } from './documentEviction';
import { evictQueries } from './persistedQueries';
import { prefetchOfflineData } from './prefetch';

async function fetchNotifications(services: AppServices): Promise<void> {
  const unreadNotifications = await services.queryClient.query({ ...listUnreadNotificationsOptions(), retry: false });
  await services.session.recordServerContact();
  await presentNotifications(services, services.queryClient, unreadNotifications);
  await acknowledgeVisibleNotifications(services, unreadNotifications);
}

/** The next run repeats a request that failed, or that was cancelled by a sign-out or a closed screen. */
function ignoreRequestError(error: unknown): void {
  if (!isAxiosError(error) && !(error instanceof CancelledError)) {
    throw error;
  }
}

/** Bring the phone's notifications and cached data up to date. A failed step does not prevent the next. */
export async function fetchUpdates(services: AppServices): Promise<void> {
  for (const runStep of [fetchNotifications, evictInaccessibleDocuments, prefetchOfflineData]) {
    if (services.session.store.getState() && onlineManager.isOnline()) {
      await runStep(services).catch(ignoreRequestError);
    }
  }
  evictQueries(services.queryClient);
  await services.updateReminders();
}
