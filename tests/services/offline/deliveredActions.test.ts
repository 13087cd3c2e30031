import { QueryObserver } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { selectWaitingActions } from '@/services/offline/actionQueue';
import { setUpPhoneFixture } from '@/tests/support/testPhone';

const fixture = setUpPhoneFixture();
const fetchScreenData = jest.fn<Promise<string>, []>();
let unmountScreen: () => void;

beforeEach(() => {
  fetchScreenData.mockResolvedValue('current');
  const options = { queryKey: ['screen'], queryFn: fetchScreenData, initialData: 'cached', staleTime: Infinity };
  const observer = new QueryObserver(fixture.phone.services.queryClient, { ...options, retry: false });
  unmountScreen = observer.subscribe(jest.fn());
});

afterEach(() => unmountScreen());

async function deliverBooking() {
  await fixture.phone.enqueueAction(fixture.scenario.actions.setMealBooking());
  await fixture.phone.replayQueue();
}

async function getOverlaidBookings() {
  await flushMicrotasks();
  return selectWaitingActions(fixture.phone.services.actionQueue.store.getState(), 'setMealBooking');
}

describe("while a screen's refetch is pending, a delivered action", () => {
  beforeEach(async () => {
    fetchScreenData.mockReturnValue(new Promise(() => undefined));
    await deliverBooking();
  });

  test('does not hold up the next action', async () => {
    await fixture.phone.enqueueAction(fixture.scenario.actions.respondToMeeting());

    await fixture.phone.replayQueue();

    expect((await fixture.scenario.fetchServerState()).invitationStatus).toBe('confirmed');
  });

  test('is still overlaid', async () => {
    expect(await getOverlaidBookings()).toHaveLength(1);
  });

  test('is no longer stored', async () => {
    await fixture.phone.restartApp();

    expect(fixture.phone.getQueuedActions()).toEqual([]);
  });
});

describe("after a screen's refetch got no response, a delivered action", () => {
  beforeEach(async () => {
    fetchScreenData.mockRejectedValue(new AxiosError('Network Error'));
    await deliverBooking();
  });

  test('is still overlaid', async () => {
    expect(await getOverlaidBookings()).toHaveLength(1);
  });

  test('is no longer overlaid once the next sync has refetched', async () => {
    fetchScreenData.mockResolvedValue('current');

    await fixture.phone.services.synchronize();

    expect(await getOverlaidBookings()).toEqual([]);
  });
});
