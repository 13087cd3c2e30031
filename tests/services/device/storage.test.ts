import '@/tests/support/nativeLibraryFakes';

import { openDatabaseAsync } from 'expo-sqlite';

import { createRecordStorage, secureStorage } from '@/services/device/native/storage';

const storage = createRecordStorage();

beforeEach(async () => {
  await storage.setItem('queue.1', '通知');
  await storage.setItem('cache.queue.1', 'cached');
});

test('the first statement unlocks the database with the 256-bit key from secure storage', async () => {
  const key = await secureStorage.getItem('recordDatabaseKey');
  const [[statements]] = jest.mocked((await openDatabaseAsync('records.db')).execAsync).mock.calls;

  expect(key).toMatch(/^[0-9a-f]{64}$/);
  expect(statements.trim().split(';')[0]).toBe(`PRAGMA key = "x'${key}'"`);
});

test('getEntries matches the start of a key only', async () => {
  expect(await storage.getEntries('queue.')).toEqual(new Map([['queue.1', '通知']]));
});

test('removeAllExcept keeps only the keys with the prefix', async () => {
  await storage.removeAllExcept('queue.');

  expect([await storage.getItem('queue.1'), await storage.getItem('cache.queue.1')]).toEqual(['通知', null]);
});
