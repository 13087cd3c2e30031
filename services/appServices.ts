import type { QueryClient } from '@tanstack/react-query';

import { configureHttpClient } from '@/services/api/httpClient';
import { createQueryClient } from '@/services/api/queryClient';
import type { DeviceServices } from '@/services/device/types';
import { createReminderUpdater } from '@/services/notifications/reminders';
import { createActionQueue, type ActionQueue } from '@/services/offline/actionQueue';
import { fetchUpdates } from '@/services/offline/fetchUpdates';
import { createSessionData } from '@/services/offline/sessionData';
import { revokePendingTokens } from '@/services/offline/tokenRevocation';
import { createPreferenceManager, type PreferenceManager } from '@/services/preferences';
import { createSessionManager, type SessionManager } from '@/services/session';
import { coalesceCalls } from '@/utils/concurrency';

export interface AppServices extends DeviceServices {
  queryClient: QueryClient;
  session: SessionManager;
  preferences: PreferenceManager;
  actionQueue: ActionQueue;
  /** Load the stored state, once for the process. The first screen renders after this. */
  restoreState(): Promise<void>;
  /** Send what is waiting and fetch what has changed. An unreachable server is not an error. */
  synchronize(): Promise<void>;
  updateReminders(): Promise<void>;
}

/** Build the platform-independent services on the device services that an entry point passes in. */
export function createAppServices(device: DeviceServices): AppServices {
  const queryClient = createQueryClient(device.network);
  const actionQueue = createActionQueue(device, queryClient);
  const session = createSessionManager(device, createSessionData(device, queryClient, actionQueue));
  const preferences = createPreferenceManager(device.preferenceStorage);
  configureHttpClient(device.serverUrl, session);

  // These run concurrently, so that a long upload does not delay notifications.
  const syncTasks = [
    actionQueue.replayQueuedActions,
    coalesceCalls(() => revokePendingTokens(device)),
    coalesceCalls(() => fetchUpdates(services)),
  ];
  let restoration: Promise<unknown> | undefined;

  const services: AppServices = {
    ...device,
    queryClient,
    session,
    preferences,
    actionQueue,
    updateReminders: createReminderUpdater({ ...device, actionQueue, queryClient, session }),
    async restoreState() {
      restoration ??= Promise.all([preferences.restorePreferences(), session.restoreSession()]);
      await restoration;
    },
    async synchronize() {
      await session.endIdleSession();
      await Promise.all(syncTasks.map((runTask) => runTask()));
    },
  };
  return services;
}
