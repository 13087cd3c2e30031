import { createStore, type StoreApi } from 'zustand';

import type { PersonResponse, SignInResponse } from '@/services/api/generated';
import type { DeviceServices } from '@/services/device/types';
import { readJson, writeJson } from '@/services/jsonStorage';

const TOKEN_KEY = 'token';
const PERSON_KEY = 'person';

export interface SessionManager {
  /** Null while signed out. */
  store: StoreApi<SignInResponse | null>;
  restoreSession(): Promise<void>;
  startSession(session: SignInResponse): Promise<void>;
  endSession(): Promise<void>;
}

export function createSessionManager({ secureStorage, recordStorage }: DeviceServices): SessionManager {
  const store = createStore<SignInResponse | null>(() => null);
  return {
    store,
    async restoreSession() {
      const token = await secureStorage.getItem(TOKEN_KEY);
      const person = await readJson<PersonResponse>(recordStorage, PERSON_KEY);
      store.setState(token && person ? { token, person } : null, true);
    },
    async startSession(session) {
      await writeJson(recordStorage, PERSON_KEY, session.person);
      await secureStorage.setItem(TOKEN_KEY, session.token);
      store.setState(session, true);
    },
    async endSession() {
      store.setState(null, true);
      await secureStorage.removeItem(TOKEN_KEY);
      await recordStorage.removeItem(PERSON_KEY);
    },
  };
}
