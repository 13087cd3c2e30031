import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { i18n } from '@/config/i18n';
import { getFailureMessage, parseFailure, type Failure } from '@/services/api/errors';
import type { SignInResponse } from '@/services/api/generated';
import { refetchActiveQueries } from '@/services/api/queryClient';
import type { DeviceServices, LocalFile } from '@/services/device/types';
import { showErrorMessage } from '@/services/feedback';
import { coalesceCalls, createSerialExecutor } from '@/utils/concurrency';

import { loadAttachment, readActions, storeAttachment, writeActions, type QueuedAction } from './actionStorage';
import type { ActionContext } from './actionTypes';
import { actionSenders, type ActionType } from './actions';
import { classifyError, getRetryDelayMs, MAX_SERVER_ERROR_COUNT, UPLOAD_STALL_TIMEOUT_MS } from './retryPolicy';

export type { QueuedAction };

export interface NewAction<Type extends ActionType = ActionType> extends Pick<
  QueuedAction<Type>,
  'type' | 'payload' | 'subject'
> {
  attachment?: LocalFile;
}

interface ActionQueueState {
  /** Oldest first, rejected actions included. */
  actions: QueuedAction[];
  /** Accepted by the server and no longer stored. Screens overlay them until their data has been refetched. */
  deliveredActions: QueuedAction[];
  uploadProgress: { actionId: string; fraction: number } | null;
}

export type OverlaidActions = Pick<ActionQueueState, 'actions' | 'deliveredActions'>;

export interface ActionQueue {
  store: StoreApi<ActionQueueState>;
  /** Switch to the stored queue of the session's person, or to none. A request in flight is aborted. */
  loadQueue(session: SignInResponse | null): Promise<void>;
  /** Resolve to the action's id once it is stored. It is sent afterwards. */
  enqueueAction<Type extends ActionType>(action: NewAction<Type>): Promise<string>;
  /** Send the waiting actions in order. Resolves when none is left, or when a retry has been scheduled. */
  replayQueuedActions(): Promise<void>;
  /** Send a rejected action again. */
  retryAction(actionId: string): Promise<void>;
  removeActions(actionIds: string[]): Promise<void>;
}

function excludeActions(actions: QueuedAction[], excludedActions: QueuedAction[]): QueuedAction[] {
  return actions.filter((action) => !excludedActions.some(({ id }) => id === action.id));
}

export function hasActionType<Type extends ActionType>(action: QueuedAction, type: Type): action is QueuedAction<Type> {
  return action.type === type;
}

/** Return the actions of one type whose effect the cached server data does not show yet, oldest first. */
export function selectWaitingActions<Type extends ActionType>(
  { actions, deliveredActions }: OverlaidActions,
  type: Type,
): QueuedAction<Type>[] {
  // An action is in both lists while its removal is being stored.
  const undeliveredActions = excludeActions(actions, deliveredActions);
  return [...deliveredActions, ...undeliveredActions]
    .filter((action) => hasActionType(action, type))
    .filter(({ failure }) => !failure);
}

/** The message names the action, because a rejection can arrive long after it and on any screen. */
function showRejection({ type }: QueuedAction, failure: Failure): void {
  const actionName = i18n.t(`actionNames.${type}`);
  showErrorMessage(i18n.t('offline.queue.rejection', { actionName, reason: getFailureMessage(failure) }));
}

export function createActionQueue(device: DeviceServices, queryClient: QueryClient): ActionQueue {
  const store = createStore<ActionQueueState>(() => ({ actions: [], deliveredActions: [], uploadProgress: null }));
  const runSerially = createSerialExecutor();
  const replayQueuedActions = coalesceCalls(sendWaitingActions);
  const requestRefetch = coalesceCalls(refetchAfterDelivery);
  let currentSession: SignInResponse | null = null;
  let activeRequest: { actionId: string; controller: AbortController } | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let serverErrorCount = 0;

  function requireSession(): SignInResponse {
    if (!currentSession) {
      throw new Error('the action queue cannot be changed while signed out');
    }
    return currentSession;
  }

  function resetRetries(): void {
    clearTimeout(retryTimer);
    retryCount = 0;
    serverErrorCount = 0;
  }

  function updateActions(
    session: SignInResponse,
    update: (actions: QueuedAction[]) => QueuedAction[] | Promise<QueuedAction[]>,
  ): Promise<void> {
    return runSerially(async () => {
      const actions = await update(await readActions(device, session.person.id));
      await writeActions(device, session.person.id, actions);
      if (session === currentSession) {
        store.setState({ actions });
      }
    });
  }

  function setFailure(session: SignInResponse, actionId: string, failure: Failure | undefined): Promise<void> {
    return updateActions(session, (actions) =>
      actions.map((action) => (action.id === actionId ? { ...action, failure } : action)),
    );
  }

  async function sendRequest(session: SignInResponse, action: QueuedAction): Promise<void> {
    const sender = actionSenders[action.type] as (payload: unknown, context: ActionContext) => Promise<unknown>;
    const controller = new AbortController();
    let stallTimer: ReturnType<typeof setTimeout> | undefined;

    function restartStallTimer(): void {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => controller.abort(), UPLOAD_STALL_TIMEOUT_MS);
    }

    activeRequest = { actionId: action.id, controller };
    restartStallTimer();
    try {
      await sender(action.payload, {
        actionId: action.id,
        device,
        requestOptions: { auth: session.token, signal: controller.signal },
        attachment: await loadAttachment(device, session.person.id, action),
        reportProgress(fraction) {
          restartStallTimer();
          store.setState({ uploadProgress: { actionId: action.id, fraction } });
        },
      });
    } finally {
      clearTimeout(stallTimer);
      activeRequest = null;
      store.setState({ uploadProgress: null });
    }
  }

  async function sendAction(session: SignInResponse, action: QueuedAction): Promise<'settled' | 'needsRetry'> {
    try {
      await sendRequest(session, action);
    } catch (error) {
      const errorKind = classifyError(error);
      serverErrorCount += errorKind === 'serverError' ? 1 : 0;
      if (errorKind !== 'rejection' && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
        return 'needsRetry';
      }
      const failure = parseFailure(error);
      showRejection(action, failure);
      await setFailure(session, action.id, failure);
      void queryClient.invalidateQueries();
      return 'settled';
    }
    if (session === currentSession) {
      store.setState(({ deliveredActions }) => ({ deliveredActions: [...deliveredActions, action] }));
      // Not awaited, because a slow or paused query must not hold up the next action.
      void requestRefetch();
    }
    await updateActions(session, (actions) => excludeActions(actions, [action]));
    return 'settled';
  }

  async function refetchAfterDelivery(): Promise<void> {
    const { deliveredActions } = store.getState();
    if (deliveredActions.length > 0 && (await refetchActiveQueries(queryClient))) {
      store.setState((state) => ({ deliveredActions: excludeActions(state.deliveredActions, deliveredActions) }));
    }
  }

  async function sendWaitingActions(): Promise<void> {
    clearTimeout(retryTimer);
    // Repeats a refetch that did not reach the server.
    void requestRefetch();
    while (currentSession && onlineManager.isOnline()) {
      const session = currentSession;
      const action = store.getState().actions.find(({ failure }) => !failure);
      if (!action) {
        return;
      }
      const outcome = await sendAction(session, action);
      if (outcome === 'needsRetry' && session === currentSession) {
        retryTimer = setTimeout(replayQueuedActions, getRetryDelayMs(retryCount++));
        return;
      }
      resetRetries();
    }
  }

  return {
    store,
    replayQueuedActions,
    async loadQueue(session) {
      currentSession = session;
      activeRequest?.controller.abort();
      resetRetries();
      store.setState({ actions: [], deliveredActions: [] });
      if (session) {
        await updateActions(session, (actions) => actions);
      }
    },
    async enqueueAction({ attachment: file, ...fields }) {
      const session = requireSession();
      const id = randomUUID();
      const createdAt = new Date().toISOString();
      await updateActions(session, async (actions) => {
        const attachment = file && (await storeAttachment(device, session.person.id, id, file));
        return [...actions, { ...fields, id, createdAt, attachment }];
      });
      void replayQueuedActions();
      return id;
    },
    async retryAction(actionId) {
      await setFailure(requireSession(), actionId, undefined);
      void replayQueuedActions();
    },
    async removeActions(actionIds) {
      await updateActions(requireSession(), (actions) => actions.filter(({ id }) => !actionIds.includes(id)));
      if (activeRequest && actionIds.includes(activeRequest.actionId)) {
        activeRequest.controller.abort();
      }
    },
  };
}
