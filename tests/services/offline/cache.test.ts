import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { getDocumentQueryKey, listAuthSessionsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { directoryOptions } from '@/services/directory/queries';
import { getInboxOptions } from '@/services/documents/queries';
import { listCachedDocumentIds, MAX_FILE_CACHE_BYTES } from '@/services/offline/documentFiles';
import { downloadPendingDocuments } from '@/services/offline/pendingDownloads';
import { evictQueries, getOperationName, MAX_PERSISTED_QUERY_COUNT } from '@/services/offline/persistedQueries';
import { setUpPhoneFixture } from '@/tests/support/testPhone';

const fixture = setUpPhoneFixture();

/** The fake storage completes its pending writes in microtasks. */
async function restartAfterWrites() {
  await flushMicrotasks();
  await fixture.phone.restartApp();
}

/** Return the queries that a cold start finds. */
async function readStoredQueries() {
  await restartAfterWrites();
  return fixture.phone.services.queryClient.getQueryCache().getAll();
}

test('a sync stores what a cold start needs', async () => {
  await fixture.phone.services.synchronize();

  const operationNames = new Set((await readStoredQueries()).map(getOperationName));

  expect([...operationNames].sort()).toEqual([
    'getAccessPass',
    'getAgency',
    'getDirectory',
    'getHome',
    'getMeeting',
    'listDocuments',
    'listMeetings',
    'listMenus',
    'listNotifications',
    'listPendingSteps',
    'listUnreadNotifications',
    'listVehicleRequests',
  ]);
});

test('a restart keeps the time of the last sync', async () => {
  const { phone } = fixture;
  const getSyncTime = () => phone.services.queryClient.getQueryState(directoryOptions.queryKey)!.dataUpdatedAt;
  await phone.services.synchronize();
  const expectedTime = getSyncTime();

  await restartAfterWrites();

  expect(getSyncTime()).toBe(expectedTime);
});

test('after a restart, an unchanged directory costs one 304 and is not written again', async () => {
  const { phone } = fixture;
  await phone.services.synchronize();
  await restartAfterWrites();
  const setItem = jest.spyOn(phone.device.recordStorage, 'setItem');

  await phone.services.synchronize();
  await flushMicrotasks();

  const directoryRequests = phone.proxy.forwardedRequests.filter(({ path }) => path === '/directory');
  const directoryKeys = setItem.mock.calls.map(([key]) => key).filter((key) => key.includes('getDirectory'));
  expect(directoryRequests.map(({ statusCode }) => statusCode)).toEqual([200, 304]);
  expect(directoryKeys).toEqual([expect.stringMatching(/^queryTime/)]);
});

test('search results and unlisted operations are not stored', async () => {
  const { queryClient } = fixture.phone.services;

  await queryClient.infiniteQuery(getInboxOptions('toRead', '防汛'));
  await queryClient.query(listAuthSessionsOptions());

  expect(await readStoredQueries()).toEqual([]);
});

test('the least recently fetched query is evicted over the limit', async () => {
  const { queryClient } = fixture.phone.services;
  for (let updatedAt = 1; updatedAt <= MAX_PERSISTED_QUERY_COUNT + 1; updatedAt++) {
    queryClient.setQueryData(getDocumentQueryKey({ path: { document_id: String(updatedAt) } }), {}, { updatedAt });
  }

  evictQueries(queryClient);

  const fetchTimes = (await readStoredQueries()).map(({ state }) => state.dataUpdatedAt);
  expect(fetchTimes).toHaveLength(MAX_PERSISTED_QUERY_COUNT);
  expect(fetchTimes).not.toContain(1);
});

test('a download over the size limit deletes the oldest file', async () => {
  const { phone, scenario } = fixture;
  const { cachedFiles } = phone.device;
  await cachedFiles.importFile('oldest.pdf', 'data:,');
  const [oldestFile] = await cachedFiles.listFiles();
  oldestFile.sizeBytes = MAX_FILE_CACHE_BYTES;

  await downloadPendingDocuments(phone.services, jest.fn());

  expect(await listCachedDocumentIds(cachedFiles)).toEqual([scenario.document.id]);
});

test('a withdrawn document leaves the cache at the next sync, and others stay', async () => {
  const { phone, scenario } = fixture;
  const withdrawnDocument = await scenario.routeDocument({ title: '误发的文件' });
  await phone.services.synchronize();
  await downloadPendingDocuments(phone.services, jest.fn());
  await scenario.manager.api.post(`/documents/${withdrawnDocument.id}/withdraw`);

  await phone.services.synchronize();

  const storedData = JSON.stringify((await readStoredQueries()).map(({ state }) => state.data));
  expect(storedData).not.toContain('误发的文件');
  expect(storedData).toContain(scenario.document.title);
  expect(await listCachedDocumentIds(phone.device.cachedFiles)).toEqual([scenario.document.id]);
});
