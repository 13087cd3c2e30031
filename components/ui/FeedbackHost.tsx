import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';

import { feedbackStore } from '@/services/feedback';

import { ConfirmationDialog } from './ConfirmationDialog';
import { Toast, type ToastPosition } from './Toast';

const mountedHostStore = createStore<{ hostIds: string[] }>(() => ({ hostIds: [] }));

interface FeedbackHostProps {
  toastPosition?: ToastPosition;
  children: ReactNode;
}

/**
 * The root view of the app and of each native modal. A modal covers everything outside it,
 * so the most recently mounted host renders the toast and the confirmation dialog.
 */
export function FeedbackHost({ toastPosition = 'bottom', children }: FeedbackHostProps): ReactElement {
  const hostId = useId();
  const isTopmost = useStore(mountedHostStore, ({ hostIds }) => hostIds.at(-1) === hostId);
  const { toast, confirmation } = useStore(feedbackStore);

  useEffect(() => {
    mountedHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => mountedHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  return (
    <GestureHandlerRootView style={styles.fill}>
      {/* A change of `aria-hidden` would unflatten a collapsable view, which detaches every native screen. */}
      <View aria-hidden={isTopmost && confirmation !== null} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {isTopmost && confirmation && <ConfirmationDialog {...confirmation} />}
      {isTopmost && toast && <Toast toast={toast} position={confirmation ? 'top' : toastPosition} />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
