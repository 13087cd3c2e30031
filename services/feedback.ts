import { onlineManager } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { createStore } from 'zustand';

import { i18n } from '@/config/i18n';
import { getErrorMessage } from '@/services/api/errors';

export interface ToastMessage {
  text: string;
  kind: 'success' | 'error' | 'info';
}

export interface ConfirmationOptions {
  title: string;
  /** Names the consequence. */
  message: string;
  /** The text that the action sends, shown in a bubble under `message`. */
  quotedText?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export interface Confirmation extends ConfirmationOptions {
  respond: (isConfirmed: boolean) => void;
}

/** The toast and the confirmation dialog that `FeedbackHost` renders. */
export const feedbackStore = createStore<{ toast: ToastMessage | null; confirmation: Confirmation | null }>(() => ({
  toast: null,
  confirmation: null,
}));

export function showInfo(text: string): void {
  feedbackStore.setState({ toast: { text, kind: 'info' } });
}

export function showSuccess(text: string): void {
  feedbackStore.setState({ toast: { text, kind: 'success' } });
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

/** Confirm an action that was queued. Without a connection, `successText` would claim too much. */
export function showQueuedResult(successText: string): void {
  if (onlineManager.isOnline()) {
    showSuccess(successText);
  } else {
    showInfo(i18n.t('common.savedOffline'));
  }
}

export function showError(error: unknown): void {
  showErrorMessage(getErrorMessage(error));
}

export function showErrorMessage(text: string): void {
  feedbackStore.setState({ toast: { text, kind: 'error' } });
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}

export function hideToast(): void {
  feedbackStore.setState({ toast: null });
}

/** Show a dialog, and resolve to whether the user confirmed. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  feedbackStore.getState().confirmation?.respond(false);
  return new Promise((resolve) => {
    function respond(isConfirmed: boolean): void {
      feedbackStore.setState({ confirmation: null });
      resolve(isConfirmed);
    }
    feedbackStore.setState({ confirmation: { ...options, respond } });
  });
}
