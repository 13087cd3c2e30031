import { createStore, type StoreApi } from 'zustand';

import type { Language } from '@/config/i18n';
import type { KeyValueStore } from '@/services/device/types';
import { readJson, writeJson } from '@/services/jsonStorage';

const PREFERENCES_KEY = 'preferences';

export interface Preferences {
  language: 'system' | Language;
  appearance: 'system' | 'light' | 'dark';
}

export interface PreferenceManager {
  store: StoreApi<Preferences>;
  restorePreferences(): Promise<void>;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export function createPreferenceManager(storage: KeyValueStore): PreferenceManager {
  const store = createStore<Preferences>(() => ({ language: 'system', appearance: 'system' }));
  return {
    store,
    async restorePreferences() {
      store.setState((await readJson<Preferences>(storage, PREFERENCES_KEY)) ?? {});
    },
    async updatePreferences(changes) {
      store.setState(changes);
      await writeJson(storage, PREFERENCES_KEY, store.getState());
    },
  };
}
