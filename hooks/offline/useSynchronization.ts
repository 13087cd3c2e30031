import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

const SYNC_INTERVAL_MS = 60_000;

/** Synchronize at launch, on sign-in and sign-out, on reconnect, on return to the foreground and on a timer. */
export function useSynchronization(): void {
  const { session, actionQueue, synchronize } = useServices();
  useEffect(() => {
    const timer = setInterval(synchronize, SYNC_INTERVAL_MS);
    const unsubscribeFunctions = [
      session.store.subscribe(synchronize),
      onlineManager.subscribe((isOnline) => isOnline && synchronize()),
      focusManager.subscribe((isFocused) => isFocused && synchronize()),
      // Only open screens refetch after an action is sent, and the stored data must show its effect too.
      actionQueue.store.subscribe(
        ({ deliveredActions }, previous) => deliveredActions.length < previous.deliveredActions.length && synchronize(),
      ),
    ];
    void synchronize();
    return () => {
      clearInterval(timer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }, [session, actionQueue, synchronize]);
}
