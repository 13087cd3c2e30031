import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { ActionQueue, QueuedAction } from '@/services/offline/actionQueue';
import type { ActionType } from '@/services/offline/actions';

export function useEnqueueAction(): ActionQueue['enqueueAction'] {
  return useServices().actionQueue.enqueueAction;
}

/** Return the waiting and the rejected actions, oldest first. */
export function useQueuedActions(): QueuedAction[] {
  return useStore(useServices().actionQueue.store, ({ actions }) => actions);
}

/** Return the unsent actions of one type, oldest first, which a screen overlays on the server's data. */
export function useWaitingActions<Type extends ActionType>(type: Type): QueuedAction<Type>[] {
  const actions = useQueuedActions();
  return useMemo(
    () => actions.filter((action): action is QueuedAction<Type> => action.type === type && !action.failure),
    [actions, type],
  );
}

/** Return the uploaded share of the action's attachment from 0 to 1, or null while it is not being sent. */
export function useUploadProgress(actionId: string): number | null {
  return useStore(useServices().actionQueue.store, ({ uploadProgress }) =>
    uploadProgress?.actionId === actionId ? uploadProgress.fraction : null,
  );
}
