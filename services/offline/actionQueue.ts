import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { isTransientError, parseFailure, type Failure } from '@/services/api/errors';
import type { DeviceServices } from '@/services/device/types';
import { showError } from '@/services/feedback';
import { readJson, writeJson } from '@/services/jsonStorage';
import type { ActionContext } from '@/services/offline/actionTypes';
import { actionSenders, type ActionPayload, type ActionType } from '@/services/offline/actions';

export interface NewAction<Type extends ActionType = ActionType> {
  type: Type;
  payload: ActionPayload<Type>;
  /** What the action is about, for the list of waiting actions: a document's title, a destination. */
  subject: string;
}

export interface QueuedAction<Type extends ActionType = ActionType> extends NewAction<Type> {
  id: string;
  createdAt: string;
  /** Set when the server has rejected the action, which is then no longer sent. */
  failure?: Failure;
}

export interface ActionQueue {
  store: StoreApi<{ actions: QueuedAction[] }>;
  /** Switch to the stored queue of `personId`, or to none. */
  loadQueue(personId: string | null): Promise<void>;
  /** Resolve to the action's id once it is stored. It is sent afterwards. */
  enqueueAction<Type extends ActionType>(action: NewAction<Type>): Promise<string>;
  replayQueuedActions(): Promise<void>;
}

export function createActionQueue(device: DeviceServices, queryClient: QueryClient): ActionQueue {
  const store = createStore<{ actions: QueuedAction[] }>(() => ({ actions: [] }));
  let storageKey: string | null = null;
  let isReplaying = false;
  let lastUpdate: Promise<unknown> = Promise.resolve();

  function updateActions(key: string, update: (actions: QueuedAction[]) => QueuedAction[]): Promise<void> {
    const result = lastUpdate.then(async () => {
      const actions = update((await readJson<QueuedAction[]>(device.recordStorage, key)) ?? []);
      await writeJson(device.recordStorage, key, actions);
      if (key === storageKey) {
        store.setState({ actions });
      }
    });
    lastUpdate = result.catch(() => undefined);
    return result;
  }

  /** Return false if the action must be sent again later. */
  async function sendAction(key: string, action: QueuedAction): Promise<boolean> {
    const send = actionSenders[action.type] as (payload: unknown, context: ActionContext) => Promise<unknown>;
    try {
      await send(action.payload, { actionId: action.id, createdAt: action.createdAt, device });
    } catch (error) {
      const failure = parseFailure(error);
      if (isTransientError(error) || failure.code === 'unauthenticated') {
        return false;
      }
      showError(error);
      await updateActions(key, (actions) =>
        actions.map((item) => (item.id === action.id ? { ...item, failure } : item)),
      );
      return true;
    }
    await queryClient.invalidateQueries();
    await updateActions(key, (actions) => actions.filter((item) => item.id !== action.id));
    return true;
  }

  async function replayQueuedActions(): Promise<void> {
    if (isReplaying) {
      return;
    }
    isReplaying = true;
    try {
      while (storageKey && onlineManager.isOnline()) {
        const action = store.getState().actions.find((item) => !item.failure);
        if (!action || !(await sendAction(storageKey, action))) {
          return;
        }
      }
    } finally {
      isReplaying = false;
    }
  }

  return {
    store,
    replayQueuedActions,
    async loadQueue(personId) {
      storageKey = personId && `actionQueue.${personId}`;
      store.setState({ actions: [] });
      if (storageKey) {
        await updateActions(storageKey, (actions) => actions);
        void replayQueuedActions();
      }
    },
    async enqueueAction(action) {
      if (!storageKey) {
        throw new Error(`cannot enqueue type=${action.type} while signed out`);
      }
      const id = randomUUID();
      await updateActions(storageKey, (actions) => [
        ...actions,
        { ...action, id, createdAt: new Date().toISOString() },
      ]);
      void replayQueuedActions();
      return id;
    },
  };
}
