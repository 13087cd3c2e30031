import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { parseFailure } from '@/services/api/errors';
import { requestCode, verifyCode } from '@/services/api/generated';

/** Request a code for a number, and resolve to the time from which another can be requested. */
export function useRequestCode(): UseMutationResult<number, Error, string> {
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: async (phone) => Date.now() + (await fetchRetryAfterSeconds(phone)) * 1000,
  });
}

async function fetchRetryAfterSeconds(phone: string): Promise<number> {
  try {
    return (await requestCode({ body: { phone } })).data.retryAfterSeconds;
  } catch (error) {
    const { code, details } = parseFailure(error);
    // The code that was sent less than a minute ago is still valid, so the user continues with it.
    if (code === 'code_recently_sent') {
      return Number(details?.retryAfterSeconds);
    }
    throw error;
  }
}

export function useVerifyCode(phone: string): UseMutationResult<void, Error, string> {
  const { session, deviceName } = useServices();
  return useMutation({
    meta: { showsErrorInline: true },
    async mutationFn(code) {
      const { data } = await verifyCode({ body: { phone, code, deviceName } });
      await session.startSession(data);
    },
  });
}
