import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomBytes } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { KeyValueStore, RecordStore } from '@/services/device/types';

const DATABASE_KEY_NAME = 'recordDatabaseKey';
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

async function createDatabaseKey(): Promise<string> {
  // A transfer to a new phone can copy the database, which is unreadable without its key.
  const databaseDirectory = new Directory(Paths.document, 'SQLite');
  if (databaseDirectory.exists) {
    databaseDirectory.delete();
  }
  const key = bytesToHex(getRandomBytes(32));
  await secureStorage.setItem(DATABASE_KEY_NAME, key);
  return key;
}

async function openRecordDatabase(): Promise<SQLiteDatabase> {
  const key = (await secureStorage.getItem(DATABASE_KEY_NAME)) ?? (await createDatabaseKey());
  const database = await openDatabaseAsync('records.db');
  await database.execAsync(`
    PRAGMA key = "x'${key}'";
    PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS records (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  `);
  return database;
}

export function createRecordStorage(): RecordStore {
  const databasePromise = openRecordDatabase();

  async function selectRecords(condition: string, parameter: string): Promise<Map<string, string>> {
    const database = await databasePromise;
    const statement = `SELECT key, value FROM records WHERE ${condition}`;
    const rows = await database.getAllAsync<{ key: string; value: string }>(statement, parameter);
    return new Map(rows.map(({ key, value }) => [key, value]));
  }

  async function runStatement(statement: string, ...parameters: string[]): Promise<void> {
    const database = await databasePromise;
    await database.runAsync(statement, parameters);
  }

  return {
    getItem: async (key) => (await selectRecords('key = ?', key)).get(key) ?? null,
    getEntries: (prefix) => selectRecords('instr(key, ?) = 1', prefix),
    setItem: (key, value) => runStatement('INSERT OR REPLACE INTO records (key, value) VALUES (?, ?)', key, value),
    removeItem: (key) => runStatement('DELETE FROM records WHERE key = ?', key),
    removeAllExcept: (prefix) => runStatement('DELETE FROM records WHERE instr(key, ?) <> 1', prefix),
  };
}
