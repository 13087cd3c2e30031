import * as fc from 'fast-check';

import { startTestServer, type TestServer } from '@/e2e/support/testServer';
import type { NewAction } from '@/services/offline/actionQueue';
import { actionSenders, type ActionType } from '@/services/offline/actions';
import { createScenario, type Scenario } from '@/tests/support/scenario';
import { startTestPhone, type TestPhone } from '@/tests/support/testPhone';

const NETWORK_STATES = ['online', 'offline', 'dropRequest', 'dropResponse', 'holdRequest', 'holdResponse'] as const;
const TEST_TIMEOUT_MS = 600_000;

interface Step {
  actionType: ActionType;
  /** Book or cancel a meal; attend or decline a meeting. */
  isAffirmative: boolean;
  networkState: (typeof NETWORK_STATES)[number];
  restartsApp: boolean;
  /** A fault applies only to the first queued action, so the others get none unless the queue is drained. */
  drainsQueue: boolean;
}

type LastActionIds = Partial<Record<ActionType, string>>;

const stepArbitrary = fc.record<Step>({
  actionType: fc.constantFrom(...(Object.keys(actionSenders) as ActionType[])),
  isAffirmative: fc.boolean(),
  networkState: fc.constantFrom(...NETWORK_STATES),
  restartsApp: fc.boolean(),
  drainsQueue: fc.boolean(),
});

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stopServer());

function buildAction({ actions }: Scenario, step: Step, stepIndex: number, lastIds: LastActionIds): NewAction {
  switch (step.actionType) {
    case 'setMealBooking':
      return actions.setMealBooking(step.isAffirmative ? 'booked' : 'cancelled');
    case 'respondToMeeting':
      return actions.respondToMeeting(step.isAffirmative ? 'confirmed' : 'declined', lastIds.respondToMeeting);
    case 'sendDocument':
    case 'createVehicleRequest':
      return actions[step.actionType](`第${stepIndex}项`);
    case 'cancelVehicleRequest':
      // Without an earlier request, the unknown id makes this a rejected action.
      return actions.cancelVehicleRequest(lastIds.createVehicleRequest ?? crypto.randomUUID());
    default:
      return actions[step.actionType]();
  }
}

async function runStep(
  phone: TestPhone,
  { networkState, restartsApp, drainsQueue }: Step,
  action: NewAction,
): Promise<string> {
  const isHeld = networkState === 'holdRequest' || networkState === 'holdResponse';
  phone.device.network.setOnline(networkState !== 'offline');
  phone.proxy.setFault(networkState === 'online' || networkState === 'offline' ? null : networkState);

  const actionId = await phone.enqueueAction(action);
  await (isHeld ? phone.proxy.waitUntilHeld() : phone.replayQueue());
  if (isHeld || restartsApp) {
    await phone.restartApp();
  }
  if (drainsQueue) {
    await phone.reconnect();
  }
  return actionId;
}

async function runSteps(steps: Step[]) {
  const scenario = await createScenario(server);
  const phone = await startTestPhone(server.url);
  try {
    await phone.signIn(scenario.account);
    const lastIds: LastActionIds = {};
    for (const [stepIndex, step] of steps.entries()) {
      lastIds[step.actionType] = await runStep(phone, step, buildAction(scenario, step, stepIndex, lastIds));
    }
    await phone.reconnect();
    const remainingActions = phone.getQueuedActions().map(({ type, failure }) => ({ type, code: failure?.code }));
    return { remainingActions, ...(await scenario.fetchServerState()) };
  } finally {
    phone.stopPhone();
  }
}

test(
  'random actions, network faults and restarts end in the same state as an uninterrupted run',
  async () => {
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 8, maxLength: 24 }), async (steps) => {
      const expectedState = await runSteps(
        steps.map((step) => ({ ...step, networkState: 'online', restartsApp: false })),
      );

      expect(await runSteps(steps)).toEqual(expectedState);
    });

    await fc.assert(property, { seed: 20270111, numRuns: 8 });
  },
  TEST_TIMEOUT_MS,
);
