import { getDocumentFileUri } from '@/services/offline/documentFiles';
import { downloadPendingDocuments } from '@/services/offline/pendingDownloads';
import { IDLE_TIMEOUT_MS } from '@/services/session';
import { setUpPhoneFixture } from '@/tests/support/testPhone';

const EMPTY_PHONE = { session: null, token: null, queryCount: 0, recordKeys: [], files: [], notifications: [] };

const fixture = setUpPhoneFixture();

async function readPhoneData() {
  const { device, services } = fixture.phone;
  const recordKeys = [...(await device.recordStorage.getEntries('')).keys()];
  return {
    session: services.session.store.getState(),
    token: await device.secureStorage.getItem('token'),
    queryCount: services.queryClient.getQueryCache().getAll().length,
    recordKeys: recordKeys.filter((key) => !key.startsWith('actionQueue.')),
    files: await device.cachedFiles.listFiles(),
    notifications: device.notificationCenter.getNotifications(),
  };
}

async function revokeSession() {
  await fixture.scenario.account.api.post('/auth/sign-out');
  await fixture.phone.reconnect();
  await fixture.phone.services.synchronize();
}

describe('cached records, files and notifications are erased', () => {
  beforeEach(async () => {
    await fixture.phone.services.synchronize();
    await downloadPendingDocuments(fixture.phone.services, jest.fn());
  });

  test('on sign-out', async () => {
    await fixture.phone.services.session.endSession();

    expect(await readPhoneData()).toEqual(EMPTY_PHONE);
  });

  test('when the server has revoked the token', async () => {
    await revokeSession();

    expect(await readPhoneData()).toEqual(EMPTY_PHONE);
  });

  test('at an offline launch after 30 days without contact', async () => {
    fixture.phone.disconnect();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + IDLE_TIMEOUT_MS + 1);

    await fixture.phone.restartApp();

    expect(await readPhoneData()).toEqual(EMPTY_PHONE);
  });

  test('in a running app after 30 days without contact', async () => {
    fixture.phone.disconnect();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + IDLE_TIMEOUT_MS + 1);

    await fixture.phone.services.synchronize();

    expect(await readPhoneData()).toEqual(EMPTY_PHONE);
  });

  test('at the next launch when a sign-out was interrupted', async () => {
    await fixture.phone.device.secureStorage.removeItem('token');

    await fixture.phone.restartApp();

    expect(await readPhoneData()).toEqual(EMPTY_PHONE);
  });
});

test('each sync extends the session', async () => {
  const { phone } = fixture;
  const signInTime = Date.now();
  const getTime = jest.spyOn(Date, 'now').mockReturnValue(signInTime + IDLE_TIMEOUT_MS * 0.75);
  await phone.services.synchronize();

  getTime.mockReturnValue(signInTime + IDLE_TIMEOUT_MS * 1.5);
  await phone.restartApp();

  expect(phone.services.session.store.getState()).not.toBeNull();
});

test('sign-out deletes picked and exported files', async () => {
  const { phone } = fixture;
  phone.device.deleteTemporaryFiles.mockClear();

  await phone.services.session.endSession();

  expect(phone.device.deleteTemporaryFiles).toHaveBeenCalled();
});

test('a download that ends after sign-out leaves no file', async () => {
  const { phone, scenario } = fixture;
  const { id, fileUrl } = scenario.document;
  const download = getDocumentFileUri(phone.services, { id, fileType: 'image', fileUrl: fileUrl! });

  await phone.services.session.endSession();

  await expect(download).rejects.toThrow('download_failed');
  expect(await readPhoneData()).toEqual(EMPTY_PHONE);
});

test('a sign-out without a connection revokes the token at a later sync', async () => {
  const { phone, scenario } = fixture;
  phone.proxy.setFault('dropRequest');
  await phone.services.session.endSession();
  await phone.services.synchronize();
  await phone.restartApp();

  await phone.reconnect();
  await phone.services.synchronize();

  await expect(scenario.account.api.get('/me')).rejects.toThrow('unauthenticated');
});

test('a token that the keychain kept through a reinstall is revoked', async () => {
  const { phone, scenario } = fixture;
  await phone.device.recordStorage.removeItem('person');

  await phone.restartApp();
  await phone.services.synchronize();

  await expect(scenario.account.api.get('/me')).rejects.toThrow('unauthenticated');
});

describe('after a forced sign-out, a queued routing', () => {
  beforeEach(async () => {
    fixture.phone.disconnect();
    await fixture.phone.enqueueAction(fixture.scenario.actions.sendDocument());
    await revokeSession();
  });

  test('is neither shown to nor sent by the next person', async () => {
    const { phone, scenario } = fixture;

    await phone.signIn(scenario.colleague);
    const queuedActions = phone.getQueuedActions();
    await phone.services.synchronize();

    expect(queuedActions).toEqual([]);
    expect((await scenario.colleague.api.get('/documents?tab=sent')).data.items).toEqual([]);
  });

  test('is sent with its file when the same person signs in again', async () => {
    const { phone, scenario, server } = fixture;
    await phone.signIn(scenario.colleague);
    await server.advanceClock(61);
    const account = await server.signIn(scenario.account.phone);

    await phone.signIn(account);
    await phone.services.synchronize();

    const { items } = (await account.api.get('/documents?tab=sent')).data;
    expect(items).toHaveLength(1);
    expect((await account.api.get(`/documents/${items[0].id}`)).data.fileName).toBe('值班通知.pdf');
  });
});
