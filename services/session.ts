import { createStore, type StoreApi } from 'zustand';

import type { PersonResponse, SignInResponse } from '@/services/api/generated';
import type { DeviceServices } from '@/services/device/types';
import { readJson, writeJson } from '@/services/jsonStorage';
import { scheduleTokenRevocation } from '@/services/offline/tokenRevocation';
import { createSerialExecutor } from '@/utils/concurrency';

const TOKEN_KEY = 'token';
const PERSON_KEY = 'person';
const LAST_CONTACT_KEY = 'lastContactAt';
/** The server expires a token after the same time without use. */
export const IDLE_TIMEOUT_MS = 30 * 24 * 60 * 60_000;

export interface SessionManager {
  /** Null while signed out. */
  store: StoreApi<SignInResponse | null>;
  restoreSession(): Promise<void>;
  startSession(session: SignInResponse): Promise<void>;
  /** Erase the session and its data. The token is revoked when the server can be reached. */
  endSession(): Promise<void>;
  /** Record that the server has just accepted the token. */
  recordServerContact(): Promise<void>;
  /** End a session that has expired without the server being reachable to say so. */
  endIdleSession(): Promise<void>;
}

/** The data that belongs to a session. */
export interface SessionData {
  loadData(session: SignInResponse): Promise<void>;
  eraseData(): Promise<void>;
}

export function createSessionManager(device: DeviceServices, sessionData: SessionData): SessionManager {
  const { secureStorage, recordStorage } = device;
  const store = createStore<SignInResponse | null>(() => null);
  const runSerially = createSerialExecutor();

  function recordServerContact(): Promise<void> {
    return writeJson(recordStorage, LAST_CONTACT_KEY, Date.now());
  }

  async function hasExpired(): Promise<boolean> {
    const lastContactAt = await readJson<number>(recordStorage, LAST_CONTACT_KEY);
    return lastContactAt !== null && Date.now() - lastContactAt > IDLE_TIMEOUT_MS;
  }

  async function activateSession(session: SignInResponse): Promise<void> {
    await sessionData.loadData(session);
    store.setState(session, true);
  }

  async function discardToken(): Promise<void> {
    const token = await secureStorage.getItem(TOKEN_KEY);
    if (token) {
      await scheduleTokenRevocation(device, token);
      await secureStorage.removeItem(TOKEN_KEY);
    }
  }

  async function eraseSession(): Promise<void> {
    store.setState(null, true);
    await Promise.all([discardToken(), sessionData.eraseData()]);
  }

  async function restoreSession(): Promise<void> {
    const token = await secureStorage.getItem(TOKEN_KEY);
    const person = await readJson<PersonResponse>(recordStorage, PERSON_KEY);
    if (token && person && !(await hasExpired())) {
      await activateSession({ token, person });
    } else {
      // This also completes an interrupted sign-out, and discards a token that the keychain kept through a reinstall.
      await eraseSession();
    }
  }

  async function startSession(session: SignInResponse): Promise<void> {
    await eraseSession();
    await writeJson(recordStorage, PERSON_KEY, session.person);
    await recordServerContact();
    await secureStorage.setItem(TOKEN_KEY, session.token);
    await activateSession(session);
  }

  return {
    store,
    recordServerContact,
    restoreSession: () => runSerially(restoreSession),
    startSession: (session) => runSerially(() => startSession(session)),
    endSession: () => runSerially(eraseSession),
    async endIdleSession() {
      if (await hasExpired()) {
        await runSerially(eraseSession);
      }
    },
  };
}
