import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { KeyValueStore } from '@/services/device/types';

const DATABASE_KEY_NAME = 'recordDatabaseKey';
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

async function openRecordDatabase(): Promise<SQLiteDatabase> {
  let key = await secureStorage.getItem(DATABASE_KEY_NAME);
  if (!key) {
    key = bytesToHex(getRandomBytes(32));
    await secureStorage.setItem(DATABASE_KEY_NAME, key);
  }
  const database = await openDatabaseAsync('records.db');
  await database.execAsync(`PRAGMA key = "x'${key}'"`);
  await database.execAsync('CREATE TABLE IF NOT EXISTS records (key TEXT PRIMARY KEY, value TEXT NOT NULL)');
  return database;
}

export function createRecordStorage(): KeyValueStore {
  const database = openRecordDatabase();
  return {
    async getItem(key) {
      const row = await (
        await database
      ).getFirstAsync<{ value: string }>('SELECT value FROM records WHERE key = ?', key);
      return row?.value ?? null;
    },
    async setItem(key, value) {
      await (await database).runAsync('INSERT OR REPLACE INTO records (key, value) VALUES (?, ?)', key, value);
    },
    async removeItem(key) {
      await (await database).runAsync('DELETE FROM records WHERE key = ?', key);
    },
  };
}
