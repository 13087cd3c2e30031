import type { QueryClient } from '@tanstack/react-query';

import type { DeviceServices } from '@/services/device/types';
import { feedbackStore } from '@/services/feedback';
import type { SessionData } from '@/services/session';

import type { ActionQueue } from './actionQueue';
import { ACTION_QUEUE_KEY_PREFIX } from './actionStorage';
import { deleteDocumentFiles } from './documentFiles';
import { startQueryPersistence } from './queryPersistence';

/** Everything that the phone holds for the signed-in person. Only their queued actions outlast the session. */
export function createSessionData(
  device: DeviceServices,
  queryClient: QueryClient,
  actionQueue: ActionQueue,
): SessionData {
  let stopQueryPersistence: (() => Promise<void>) | undefined;
  return {
    async loadData(session) {
      stopQueryPersistence = await startQueryPersistence(device.recordStorage, queryClient);
      await actionQueue.loadQueue(session);
    },
    async eraseData() {
      // An open dialog can name a document or a person, and would stay above the sign-in screen.
      feedbackStore.getState().confirmation?.respond(false);
      const pendingWrites = stopQueryPersistence?.();
      // Cleared before the first await, because the sign-in screen starts its own query as soon as it renders.
      queryClient.getQueryCache().clear();
      await Promise.all([pendingWrites, actionQueue.loadQueue(null)]);
      await Promise.all([
        device.recordStorage.removeAllExcept(ACTION_QUEUE_KEY_PREFIX),
        deleteDocumentFiles(device.cachedFiles, () => true),
        device.deleteTemporaryFiles(),
        device.notificationCenter.removeAllNotifications(),
      ]);
    },
  };
}
