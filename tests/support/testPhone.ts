import { startTestServer, type Account, type TestServer } from '@/e2e/support/testServer';
import { createAppServices } from '@/services/appServices';
import type { NewAction } from '@/services/offline/actionQueue';

import { createFakeServices, type FakeServices } from './fakeServices';
import { startFaultProxy } from './faultProxy';
import { createScenario, type Scenario } from './scenario';

export type TestPhone = Awaited<ReturnType<typeof startTestPhone>>;

/** After `signal` aborts, calls to the store have no effect and never return, as in a process that was killed. */
function bindToProcess<Store extends object>(store: Store, signal: AbortSignal): Store {
  const blockForever = () => new Promise(() => undefined);
  return new Proxy(store, { get: (target, name) => (signal.aborted ? blockForever : Reflect.get(target, name)) });
}

async function startAppProcess(device: FakeServices) {
  const controller = new AbortController();
  const services = createAppServices({
    ...device,
    secureStorage: bindToProcess(device.secureStorage, controller.signal),
    recordStorage: bindToProcess(device.recordStorage, controller.signal),
    queuedFiles: bindToProcess(device.queuedFiles, controller.signal),
  });
  await services.restoreState();
  return {
    services,
    killProcess() {
      controller.abort();
      void services.actionQueue.loadQueue(null);
    },
  };
}

/** Run the app's services, without screens, on a fake device that reaches the server through a fault proxy. */
export async function startTestPhone(serverUrl: string) {
  const proxy = await startFaultProxy(serverUrl);
  const device = createFakeServices(proxy.url);
  let appProcess = await startAppProcess(device);
  const replayQueue = () => appProcess.services.actionQueue.replayQueuedActions();
  return {
    proxy,
    device,
    get services() {
      return appProcess.services;
    },
    replayQueue,
    getQueuedActions: () => appProcess.services.actionQueue.store.getState().actions,
    enqueueAction: (action: NewAction) => appProcess.services.actionQueue.enqueueAction(action),
    signIn: ({ token, api, ...person }: Account) => appProcess.services.session.startSession({ token, person }),
    disconnect: () => device.network.setOnline(false),
    /** Remove every fault and send the queued actions. */
    async reconnect() {
      proxy.setFault(null);
      device.network.setOnline(true);
      await replayQueue();
    },
    async restartApp() {
      appProcess.killProcess();
      appProcess = await startAppProcess(device);
    },
    stopPhone() {
      appProcess.killProcess();
      proxy.stopProxy();
    },
  };
}

interface PhoneFixture {
  server: TestServer;
  scenario: Scenario;
  /** Signed in as `scenario.account`. */
  phone: TestPhone;
}

/** Register the hooks that start a server for the file, and a new scenario and phone for each test. */
export function setUpPhoneFixture(): PhoneFixture {
  const fixture = {} as PhoneFixture;
  beforeAll(async () => {
    fixture.server = await startTestServer();
  });
  beforeEach(async () => {
    fixture.scenario = await createScenario(fixture.server);
    fixture.phone = await startTestPhone(fixture.server.url);
    await fixture.phone.signIn(fixture.scenario.account);
  });
  afterEach(() => {
    fixture.phone.stopPhone();
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
  afterAll(() => fixture.server.stopServer());
  return fixture;
}
