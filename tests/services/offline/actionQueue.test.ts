import { getFutureInstant } from '@/e2e/support/clock';
import { REQUEST_TIMEOUT_MS } from '@/services/api/httpClient';
import type { NewAction } from '@/services/offline/actionQueue';
import { getRetryDelayMs, MAX_SERVER_ERROR_COUNT, UPLOAD_STALL_TIMEOUT_MS } from '@/services/offline/retryPolicy';
import type { Scenario } from '@/tests/support/scenario';
import { setUpPhoneFixture } from '@/tests/support/testPhone';

const fixture = setUpPhoneFixture();

function getFailureCodes() {
  return fixture.phone.getQueuedActions().map(({ failure }) => failure?.code);
}

async function expectOneVehicleRequest() {
  expect((await fixture.scenario.fetchServerState()).ownRequests).toEqual(['石桥镇 pending']);
  expect(fixture.phone.getQueuedActions()).toEqual([]);
}

/** Leave the first attempt without a response for `timeoutMs`, then wait until the automatic retry has succeeded. */
async function sendAfterTimeout(action: NewAction, timeoutMs: number) {
  const { phone } = fixture;
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate', 'queueMicrotask'] });
  phone.proxy.setFault('holdRequest');
  await phone.enqueueAction(action);
  await phone.proxy.waitUntilHeld();
  const queueEmptied = new Promise<void>((resolve) => {
    phone.services.actionQueue.store.subscribe(({ actions }) => actions.length === 0 && resolve());
  });
  phone.proxy.setFault(null);
  await jest.advanceTimersByTimeAsync(timeoutMs + getRetryDelayMs(1));
  await queueEmptied;
}

describe('an action takes effect once', () => {
  test('after a restart while offline', async () => {
    const { phone, scenario } = fixture;
    phone.disconnect();
    await phone.enqueueAction(scenario.actions.createVehicleRequest());

    await phone.restartApp();
    await phone.reconnect();

    await expectOneVehicleRequest();
  });

  test.each(['holdRequest', 'holdResponse'] as const)('after a kill in mid-request (%s)', async (fault) => {
    const { phone, scenario } = fixture;
    phone.proxy.setFault(fault);
    await phone.enqueueAction(scenario.actions.createVehicleRequest());
    await phone.proxy.waitUntilHeld();

    await phone.restartApp();
    await phone.reconnect();

    await expectOneVehicleRequest();
  });

  test('after a lost response', async () => {
    const { phone, scenario } = fixture;
    phone.proxy.setFault('dropResponse');
    await phone.enqueueAction(scenario.actions.createVehicleRequest());
    await phone.replayQueue();

    await phone.reconnect();

    expect(phone.proxy.forwardedRequests.length).toBeGreaterThan(1);
    await expectOneVehicleRequest();
  });

  test('after a timeout on a connected but unresponsive network, without a reconnect event', async () => {
    await sendAfterTimeout(fixture.scenario.actions.createVehicleRequest(), REQUEST_TIMEOUT_MS);

    await expectOneVehicleRequest();
  });

  test('after its upload has stalled', async () => {
    await sendAfterTimeout(fixture.scenario.actions.sendDocument('请示'), UPLOAD_STALL_TIMEOUT_MS);

    expect((await fixture.scenario.fetchServerState()).sentTitles).toEqual(['请示']);
  });
});

test('actions are sent in the order in which they were queued', async () => {
  const { phone, scenario } = fixture;
  phone.disconnect();
  const requestId = await phone.enqueueAction(scenario.actions.createVehicleRequest());
  await phone.enqueueAction(scenario.actions.cancelVehicleRequest(requestId));

  await phone.reconnect();

  expect((await scenario.fetchServerState()).ownRequests).toEqual(['石桥镇 cancelled']);
});

test('an action that cannot be stored is not sent', async () => {
  const { phone, scenario } = fixture;
  jest.spyOn(phone.device.recordStorage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));

  await expect(phone.enqueueAction(scenario.actions.setMealBooking())).rejects.toThrow('disk is full');
  await phone.replayQueue();

  expect(phone.proxy.forwardedRequests).toEqual([]);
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
        manager.api.patch(`/menus/${menu.id}`, { cutoffAt: getFutureInstant(-1) }),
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
        manager.api.post(`/meetings/${meeting.id}/amend`, { startAt: getFutureInstant(48) }),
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
    expect((await scenario.fetchServerState()).ownRequests).toHaveLength(1);
  });

  test('is sent again only when the user retries it', async () => {
    const { phone, scenario } = fixture;
    const menuPath = `/menus/${scenario.menu.id}`;
    await scenario.manager.api.patch(menuPath, { cutoffAt: getFutureInstant(-1) });
    const actionId = await phone.enqueueAction(scenario.actions.setMealBooking());
    await phone.replayQueue();
    await scenario.manager.api.patch(menuPath, { cutoffAt: getFutureInstant(1) });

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

test('marking a deleted notification as read is not reported as a rejection', async () => {
  const { phone, scenario } = fixture;
  await phone.enqueueAction(scenario.actions.markNotificationRead(crypto.randomUUID()));

  await phone.replayQueue();

  expect(phone.getQueuedActions()).toEqual([]);
});
