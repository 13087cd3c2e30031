import { PDF_FILE } from '@/e2e/support/documents';
import { REQUEST_TIMEOUT_MS } from '@/services/api/httpClient';
import type { QueuedAction } from '@/services/offline/actionQueue';
import { getRetryDelayMs, MAX_SERVER_ERROR_COUNT } from '@/services/offline/retryPolicy';
import { getInstantAfterHours, type Scenario } from '@/tests/support/scenario';
import { setUpPhoneFixture } from '@/tests/support/testPhone';

const fixture = setUpPhoneFixture();

function getFailureCodes() {
  return fixture.phone.getQueuedActions().map(({ failure }) => failure?.code);
}

async function expectOneRequestedTrip() {
  expect((await fixture.scenario.fetchServerState()).requestedTrips).toEqual(['石桥镇 pending']);
  expect(fixture.phone.getQueuedActions()).toEqual([]);
}

describe('an action takes effect once', () => {
  test('after a restart while offline', async () => {
    const { phone, scenario } = fixture;
    phone.disconnect();
    await phone.enqueueAction(scenario.actions.createVehicleRequest());

    await phone.restartApp();
    await phone.reconnect();

    await expectOneRequestedTrip();
  });

  test.each(['holdRequest', 'holdResponse'] as const)('after a kill in mid-request (%s)', async (fault) => {
    const { phone, scenario } = fixture;
    phone.proxy.setFault(fault);
    await phone.enqueueAction(scenario.actions.createVehicleRequest());
    await phone.proxy.waitUntilHeld();

    await phone.restartApp();
    await phone.reconnect();

    await expectOneRequestedTrip();
  });

  test('after a lost response', async () => {
    const { phone, scenario } = fixture;
    phone.proxy.setFault('dropResponse');
    await phone.enqueueAction(scenario.actions.createVehicleRequest());
    await phone.replayQueue();

    await phone.reconnect();

    expect(phone.proxy.forwardedRequests.length).toBeGreaterThan(1);
    await expectOneRequestedTrip();
  });

  test('after a timeout on a connected but dead network, without a reconnect event', async () => {
    const { phone, scenario } = fixture;
    jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate', 'queueMicrotask'] });
    phone.proxy.setFault('holdRequest');
    await phone.enqueueAction(scenario.actions.createVehicleRequest());
    await phone.proxy.waitUntilHeld();
    const queueEmptied = new Promise<void>((resolve) => {
      phone.services.actionQueue.store.subscribe(({ actions }) => actions.length === 0 && resolve());
    });

    phone.proxy.setFault(null);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + getRetryDelayMs(0));
    await queueEmptied;

    await expectOneRequestedTrip();
  });
});

test('actions are sent in the order in which they were queued', async () => {
  const { phone, scenario } = fixture;
  phone.disconnect();
  const requestId = await phone.enqueueAction(scenario.actions.createVehicleRequest());
  await phone.enqueueAction(scenario.actions.cancelVehicleRequest(requestId));

  await phone.reconnect();

  expect((await scenario.fetchServerState()).requestedTrips).toEqual(['石桥镇 cancelled']);
});

test('an action that cannot be stored is not sent', async () => {
  const { phone, scenario } = fixture;
  jest.spyOn(phone.device.recordStorage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));

  await expect(phone.enqueueAction(scenario.actions.setMealBooking())).rejects.toThrow('disk is full');
  await phone.replayQueue();

  expect(phone.proxy.forwardedRequests).toEqual([]);
});

test('a queue stored in format version 1 is sent with its attachment', async () => {
  const { phone, scenario } = fixture;
  const { account, colleague } = scenario;
  const id = crypto.randomUUID();
  const action: QueuedAction = {
    id,
    type: 'sendDocument',
    payload: { id, title: '请示', mode: 'sign', recipientIds: [colleague.id] },
    subject: '请示',
    createdAt: '2027-01-11T01:00:00.000Z',
    attachment: { name: '请示.pdf', mimeType: 'application/pdf', sizeBytes: PDF_FILE.buffer.length },
  };
  const storedQueue = JSON.stringify({ version: 1, actions: [action] });
  await phone.device.recordStorage.setItem(`actionQueue.${account.id}`, storedQueue);
  await phone.device.queuedFiles.importFile(`${account.id}_${id}`, scenario.actions.sendDocument().attachment.uri);

  await phone.restartApp();
  await phone.replayQueue();

  const { data } = await colleague.api.get(`/documents/${id}/file`, { responseType: 'arraybuffer' });
  expect(PDF_FILE.buffer.equals(data)).toBe(true);
});

test('an attachment is deleted once it is uploaded', async () => {
  const { phone, scenario } = fixture;
  await phone.enqueueAction(scenario.actions.sendDocument());

  await phone.replayQueue();

  expect(await phone.device.queuedFiles.listFiles()).toEqual([]);
});

describe('a rejected action', () => {
  const REJECTIONS = [
    {
      code: 'cutoff_passed',
      actionType: 'setMealBooking',
      causeConflict: ({ manager, menu }: Scenario) =>
        manager.api.patch(`/menus/${menu.id}`, { cutoffAt: getInstantAfterHours(-1) }),
    },
    {
      code: 'document_withdrawn',
      actionType: 'markStepRead',
      causeConflict: ({ manager, document }: Scenario) => manager.api.post(`/documents/${document.id}/withdraw`),
    },
    {
      code: 'meeting_time_changed',
      actionType: 'respondToMeeting',
      causeConflict: ({ manager, meeting }: Scenario) =>
        manager.api.post(`/meetings/${meeting.id}/amend`, { startAt: getInstantAfterHours(48) }),
    },
    {
      code: 'newer_response_exists',
      actionType: 'respondToMeeting',
      causeConflict: ({ account, meeting }: Scenario) =>
        account.api.put(`/meetings/${meeting.id}/response`, { status: 'declined' }),
    },
  ] as const;

  test.each(REJECTIONS)('keeps the reason $code and does not block the next', async (rejection) => {
    const { phone, scenario } = fixture;
    phone.disconnect();
    await phone.enqueueAction(scenario.actions[rejection.actionType]());
    await phone.enqueueAction(scenario.actions.createVehicleRequest());
    await rejection.causeConflict(scenario);

    await phone.reconnect();
    await phone.restartApp();

    expect(getFailureCodes()).toEqual([rejection.code]);
    expect((await scenario.fetchServerState()).requestedTrips).toHaveLength(1);
  });

  test('is sent again only when the user retries it', async () => {
    const { phone, scenario } = fixture;
    const menuPath = `/menus/${scenario.menu.id}`;
    await scenario.manager.api.patch(menuPath, { cutoffAt: getInstantAfterHours(-1) });
    const actionId = await phone.enqueueAction(scenario.actions.setMealBooking());
    await phone.replayQueue();
    await scenario.manager.api.patch(menuPath, { cutoffAt: getInstantAfterHours(1) });

    await phone.replayQueue();
    expect((await scenario.fetchServerState()).isMealBooked).toBe(false);

    await phone.services.actionQueue.retryAction(actionId);
    await phone.replayQueue();
    expect((await scenario.fetchServerState()).isMealBooked).toBe(true);
  });
});

test.each([
  { statusCode: 500, expectedCode: 'server_unavailable' },
  { statusCode: 503, expectedCode: undefined },
])('repeated $statusCode responses leave the failure code $expectedCode', async ({ statusCode, expectedCode }) => {
  const { phone, scenario } = fixture;
  phone.proxy.setFault({ statusCode });
  await phone.enqueueAction(scenario.actions.setMealBooking());

  for (let attemptCount = 0; attemptCount < MAX_SERVER_ERROR_COUNT; attemptCount++) {
    await phone.replayQueue();
  }

  expect(getFailureCodes()).toEqual([expectedCode]);
});

test('the retry delay doubles up to one minute', () => {
  expect([0, 1, 2, 5, 100].map(getRetryDelayMs)).toEqual([2_000, 4_000, 8_000, 60_000, 60_000]);
});
