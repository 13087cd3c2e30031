import type { KeyValueStore } from '@/services/device/types';

export async function readJson<Value>(storage: KeyValueStore, key: string): Promise<Value | null> {
  const text = await storage.getItem(key);
  return text === null ? null : (JSON.parse(text) as Value);
}

export function writeJson(storage: KeyValueStore, key: string, value: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
