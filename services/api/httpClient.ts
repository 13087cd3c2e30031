import axios, { type AxiosError } from 'axios';

import { parseFailure } from '@/services/api/errors';
import { client } from '@/services/api/generated/client.gen';
import { showError } from '@/services/feedback';
import type { SessionManager } from '@/services/session';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Point the generated client at the server, and end the session when the server rejects its token. */
export function configureHttpClient(serverUrl: string, session: SessionManager): void {
  const getToken = (): string | undefined => session.store.getState()?.token;
  // The generated client would copy its own `baseURL` into each query key, and stored keys must not depend on it.
  const instance = axios.create({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS });

  instance.interceptors.response.use(undefined, async (error: AxiosError) => {
    decodeBinaryErrorBody(error);
    // A late response to an earlier session's request must not end the current session.
    const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (usedCurrentToken && parseFailure(error).code === 'unauthenticated') {
      showError(error);
      await session.endSession();
    }
    throw error;
  });

  client.setConfig({ axios: instance, auth: getToken });
}

/** A request for a file receives its JSON error as bytes. */
function decodeBinaryErrorBody({ response }: AxiosError): void {
  if (response?.config.responseType === 'arraybuffer' && response.headers['content-type'] === 'application/json') {
    response.data = JSON.parse(new TextDecoder().decode(response.data as ArrayBuffer));
  }
}
