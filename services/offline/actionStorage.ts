/** The stored form of each person's queued actions and their attachments. */
import type { Failure } from '@/services/api/errors';
import { DeviceError } from '@/services/device/errors';
import type { DeviceServices, LocalFile } from '@/services/device/types';
import { readJson, writeJson } from '@/services/jsonStorage';
import type { ActionPayload, ActionType } from '@/services/offline/actions';

export const ACTION_QUEUE_KEY_PREFIX = 'actionQueue.';

export interface QueuedAction<Type extends ActionType = ActionType> {
  id: string;
  type: Type;
  payload: ActionPayload<Type>;
  /** What the action is about, for the list of waiting actions: a document's title, a destination. */
  subject: string;
  createdAt: string;
  /** Has no URI, because iOS moves the app's directory on an upgrade. */
  attachment?: Omit<LocalFile, 'uri'>;
  /** Set when the action was rejected. It is then sent again only at the user's request. */
  failure?: Failure;
}

/** Every later release must read this format. A change needs a new `version` and a conversion in `readActions`. */
interface StoredQueue {
  version: 1;
  actions: QueuedAction[];
}

function getAttachmentName(personId: string, actionId: string): string {
  return `${personId}_${actionId}`;
}

export async function readActions({ recordStorage }: DeviceServices, personId: string): Promise<QueuedAction[]> {
  const storedQueue = await readJson<StoredQueue>(recordStorage, ACTION_QUEUE_KEY_PREFIX + personId);
  return storedQueue?.actions ?? [];
}

/** Replace the person's queue, then delete their attachments that no action refers to. */
export async function writeActions(
  { recordStorage, queuedFiles }: DeviceServices,
  personId: string,
  actions: QueuedAction[],
): Promise<void> {
  await writeJson(recordStorage, ACTION_QUEUE_KEY_PREFIX + personId, { version: 1, actions } satisfies StoredQueue);
  const referencedNames = new Set(actions.map((action) => getAttachmentName(personId, action.id)));
  for (const { name } of await queuedFiles.listFiles()) {
    if (name.startsWith(personId) && !referencedNames.has(name)) {
      await queuedFiles.deleteFile(name);
    }
  }
}

/** Copy a picked file out of the cache directory, which the system can clear. */
export async function storeAttachment(
  { queuedFiles }: DeviceServices,
  personId: string,
  actionId: string,
  { uri, ...attachment }: LocalFile,
): Promise<QueuedAction['attachment']> {
  await queuedFiles.importFile(getAttachmentName(personId, actionId), uri);
  return attachment;
}

export async function loadAttachment(
  { queuedFiles }: DeviceServices,
  personId: string,
  { id, attachment }: QueuedAction,
): Promise<LocalFile | null> {
  if (!attachment) {
    return null;
  }
  const uri = await queuedFiles.findFile(getAttachmentName(personId, id));
  if (!uri) {
    throw new DeviceError('attachment_missing');
  }
  return { ...attachment, uri };
}
