import { publishTodayLunch } from '@/e2e/support/dining';
import { createVehicleScenario } from '@/e2e/support/vehicles';
import type { HomeResponse } from '@/services/api/generated';
import { getHomeOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { overlayHomeSummary } from '@/services/home/waitingOverlay';
import type { NewAction } from '@/services/offline/actionQueue';
import { prefetchOfflineData } from '@/services/offline/prefetch';
import { setUpPhoneFixture } from '@/tests/support/testPhone';

const fixture = setUpPhoneFixture();

function fetchSummary(): Promise<HomeResponse> {
  return fixture.phone.services.queryClient.query(getHomeOptions());
}

/** Queue `action` without a connection, then send it. `sources` holds the queue as it was while the action waited. */
async function sendAfterOfflinePeriod(action: NewAction) {
  const { phone } = fixture;
  await prefetchOfflineData(phone.services);
  const summaryBefore = await fetchSummary();
  phone.disconnect();
  await phone.enqueueAction(action);
  const sources = { queue: phone.services.actionQueue.store.getState(), queryClient: phone.services.queryClient };
  await phone.reconnect();
  return { summaryBefore, summaryAfter: await fetchSummary(), sources };
}

async function expectOverlayToMatchServer(action: NewAction) {
  const { summaryBefore, summaryAfter, sources } = await sendAfterOfflinePeriod(action);

  expect(summaryBefore).not.toEqual(summaryAfter);
  expect(overlayHomeSummary(summaryBefore, sources)).toEqual(summaryAfter);
}

describe('Home shows the figures that the server will return', () => {
  test.each(['markStepRead', 'createVehicleRequest', 'completeVehicleRequest'] as const)('while %s waits', (type) =>
    expectOverlayToMatchServer(fixture.scenario.actions[type]()),
  );

  test('while the cancellation of the next trip waits', async () => {
    const { requester, createApprovedRequest } = await createVehicleScenario(fixture.server);
    const request = await createApprovedRequest();
    await fixture.phone.signIn(requester);

    await expectOverlayToMatchServer(fixture.scenario.actions.cancelVehicleRequest(request.id));
  });

  test("while a booking of today's lunch waits", async () => {
    const menu = await publishTodayLunch(fixture.scenario.manager);

    await expectOverlayToMatchServer(fixture.scenario.actions.setMealBooking('booked', menu.id));
  });
});

test('a waiting response is not counted as unconfirmed', async () => {
  const { summaryBefore, sources } = await sendAfterOfflinePeriod(fixture.scenario.actions.respondToMeeting());

  expect(overlayHomeSummary(summaryBefore, sources).unconfirmedMeetingCount).toBe(0);
});

test('an action that the server has applied is not subtracted again', async () => {
  await fixture.scenario.routeDocument();

  const { summaryAfter, sources } = await sendAfterOfflinePeriod(fixture.scenario.actions.markStepRead());

  expect(overlayHomeSummary(summaryAfter, sources).documents.pendingReadCount).toBe(1);
});
