import { onlineManager, type QueryClient } from '@tanstack/react-query';

import { configureHttpClient } from '@/services/api/httpClient';
import { createQueryClient } from '@/services/api/queryClient';
import type { DeviceServices } from '@/services/device/types';
import { createActionQueue, type ActionQueue } from '@/services/offline/actionQueue';
import { createPreferenceManager, type PreferenceManager } from '@/services/preferences';
import { createSessionManager, type SessionManager } from '@/services/session';

export interface AppServices extends DeviceServices {
  queryClient: QueryClient;
  session: SessionManager;
  preferences: PreferenceManager;
  actionQueue: ActionQueue;
  /** Load the stored state. The first screen renders after this. */
  restoreState(): Promise<void>;
}

/** Build the platform-independent services on the device services that an entry point passes in. */
export function createAppServices(device: DeviceServices): AppServices {
  const queryClient = createQueryClient(device.network);
  const session = createSessionManager(device);
  const preferences = createPreferenceManager(device.preferenceStorage);
  const actionQueue = createActionQueue(device, queryClient);
  configureHttpClient(device.serverUrl, session);

  onlineManager.subscribe(() => void actionQueue.replayQueuedActions());
  session.store.subscribe((current) => {
    void actionQueue.loadQueue(current).then(actionQueue.replayQueuedActions);
    if (!current) {
      queryClient.clear();
    }
  });

  return {
    ...device,
    queryClient,
    session,
    preferences,
    actionQueue,
    async restoreState() {
      await Promise.all([preferences.restorePreferences(), session.restoreSession()]);
    },
  };
}
