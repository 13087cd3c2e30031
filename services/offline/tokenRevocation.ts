/** Tokens of ended sessions, kept until the server has revoked them. */
import { isTransientError } from '@/services/api/errors';
import { revokeCurrentAuthSession } from '@/services/api/generated';
import type { DeviceServices } from '@/services/device/types';
import { readJson, writeJson } from '@/services/jsonStorage';

const PENDING_TOKENS_KEY = 'pendingRevocations';

async function readPendingTokens({ secureStorage }: DeviceServices): Promise<string[]> {
  return (await readJson<string[]>(secureStorage, PENDING_TOKENS_KEY)) ?? [];
}

export async function scheduleTokenRevocation(device: DeviceServices, token: string): Promise<void> {
  await writeJson(device.secureStorage, PENDING_TOKENS_KEY, [...(await readPendingTokens(device)), token]);
}

export async function revokePendingTokens(device: DeviceServices): Promise<void> {
  for (const token of await readPendingTokens(device)) {
    try {
      await revokeCurrentAuthSession({ auth: token });
    } catch (error) {
      // Any other error means that the token is no longer valid.
      if (isTransientError(error)) {
        return;
      }
    }
    const remainingTokens = (await readPendingTokens(device)).filter((pendingToken) => pendingToken !== token);
    await writeJson(device.secureStorage, PENDING_TOKENS_KEY, remainingTokens);
  }
}
