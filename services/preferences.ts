import type { Locale } from 'expo-localization';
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

export function resolveLanguage(preference: Preferences['language'], systemLocales: Locale[]): Language {
  if (preference !== 'system') {
    return preference;
  }
  return systemLocales[0]?.languageCode === 'zh' ? 'zh-CN' : 'en';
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
