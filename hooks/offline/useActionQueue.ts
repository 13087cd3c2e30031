import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { showError } from '@/services/feedback';
import {
  hasActionType,
  selectWaitingActions,
  type ActionQueue,
  type OverlaidActions,
  type QueuedAction,
} from '@/services/offline/actionQueue';
import type { ActionType } from '@/services/offline/actions';

/** The returned function shows an error and rejects if the action cannot be stored, so that a form stays open. */
export function useEnqueueAction(): ActionQueue['enqueueAction'] {
  const { actionQueue } = useServices();
  return (action) =>
    actionQueue.enqueueAction(action).catch((error: unknown) => {
      showError(error);
      throw error;
    });
}

/** Return the waiting and the rejected actions, oldest first. */
export function useQueuedActions(): QueuedAction[] {
  return useStore(useServices().actionQueue.store, ({ actions }) => actions);
}

export function useRejectedActions<Type extends ActionType>(type: Type): QueuedAction<Type>[] {
  return useQueuedActions()
    .filter((action) => hasActionType(action, type))
    .filter(({ failure }) => failure);
}

export function useRejectedActionCount(): number {
  return useStore(useServices().actionQueue.store, ({ actions }) => actions.filter(({ failure }) => failure).length);
}

export function useOverlaidActions(): OverlaidActions {
  const actions = useQueuedActions();
  const deliveredActions = useStore(useServices().actionQueue.store, (state) => state.deliveredActions);
  return useMemo(() => ({ actions, deliveredActions }), [actions, deliveredActions]);
}

/** Return the actions of one type, oldest first, that a screen overlays on the server's data. */
export function useWaitingActions<Type extends ActionType>(type: Type): QueuedAction<Type>[] {
  const queue = useOverlaidActions();
  return useMemo(() => selectWaitingActions(queue, type), [queue, type]);
}

/** Return the uploaded share of the action's attachment from 0 to 1, or null while it is not being sent. */
export function useUploadProgress(actionId: string): number | null {
  return useStore(useServices().actionQueue.store, ({ uploadProgress }) =>
    uploadProgress?.actionId === actionId ? uploadProgress.fraction : null,
  );
}
