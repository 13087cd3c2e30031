import { diningActions } from './dining';
import { documentActions } from './documents';
import { meetingActions } from './meetings';
import { notificationActions } from './notifications';
import { vehicleActions } from './vehicles';

/**
 * The queued actions: each sends one idempotent request for a JSON payload. Every other action is online-only.
 * Names and payloads are stored on phones, so a change to either needs a migration of the stored queue.
 */
export const actionSenders = {
  ...diningActions,
  ...documentActions,
  ...meetingActions,
  ...notificationActions,
  ...vehicleActions,
};

export type ActionType = keyof typeof actionSenders;
export type ActionPayload<Type extends ActionType> = Parameters<(typeof actionSenders)[Type]>[0];
