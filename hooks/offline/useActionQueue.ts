import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { ActionQueue, QueuedAction } from '@/services/offline/actionQueue';
import type { ActionType } from '@/services/offline/actions';

export function useEnqueueAction(): ActionQueue['enqueueAction'] {
  return useServices().actionQueue.enqueueAction;
}

/** Return the unsent actions of one type, oldest first, which a screen overlays on the server's data. */
export function useWaitingActions<Type extends ActionType>(type: Type): QueuedAction<Type>[] {
  const { actions } = useStore(useServices().actionQueue.store);
  return useMemo(
    () => actions.filter((action): action is QueuedAction<Type> => action.type === type && !action.failure),
    [actions, type],
  );
}
