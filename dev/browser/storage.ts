import type { RecordStore } from '@/services/device/types';

export function createLocalStorage(namespace: string): RecordStore {
  const qualifyKey = (key: string): string => `${namespace}.${key}`;

  function readEntries(prefix: string): [string, string][] {
    return Object.entries<string>(localStorage)
      .filter(([qualifiedKey]) => qualifiedKey.startsWith(qualifyKey(prefix)))
      .map(([qualifiedKey, value]) => [qualifiedKey.slice(qualifyKey('').length), value]);
  }

  return {
    getItem: async (key) => localStorage.getItem(qualifyKey(key)),
    getEntries: async (prefix) => new Map(readEntries(prefix)),
    setItem: async (key, value) => localStorage.setItem(qualifyKey(key), value),
    removeItem: async (key) => localStorage.removeItem(qualifyKey(key)),
    async removeAllExcept(prefix) {
      for (const [key] of readEntries('')) {
        if (!key.startsWith(prefix)) {
          localStorage.removeItem(qualifyKey(key));
        }
      }
    },
  };
}
