import '@/tests/support/nativeLibraryFakes';

import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { registerTaskAsync } from 'expo-background-task';
import { scheduleNotificationAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { globalAgent } from 'node:http';

import { getFutureInstant } from '@/e2e/support/clock';
import { startTestServer, type Account, type TestServer } from '@/e2e/support/testServer';
import { createRecordStorage, secureStorage } from '@/services/device/native/storage';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(),
}));

// The hook imports the whole app, which Jest must first transform when its cache is empty.
const SETUP_TIMEOUT_MS = 300_000;

let server: TestServer;
let account: Account;

beforeAll(async () => {
  server = await startTestServer();
  account = await server.createAccount({ roles: ['affairsManager'] });
  const { token, api, ...person } = account;
  await secureStorage.setItem('token', token);
  await createRecordStorage().setItem('person', JSON.stringify(person));
  process.env.EXPO_PUBLIC_SERVER_URL = server.url;
  // The import can block the event loop beyond the server's keep-alive timeout, which would leave stale sockets.
  globalAgent.destroy();
  jest.requireActual('@/index');
}, SETUP_TIMEOUT_MS);

afterAll(() => server.stopServer());

test('the background task is registered with the shortest interval', () => {
  expect(registerTaskAsync).toHaveBeenCalledWith('synchronize', { minimumInterval: 15 });
});

test('the background task presents a new notification without rendering the app', async () => {
  await server.admin.api.post('/vehicle-requests', {
    destination: '青山镇',
    passengers: 1,
    purpose: '调研',
    startAt: getFutureInstant(1),
    endAt: getFutureInstant(2),
  });
  const [[, runTask]] = jest.mocked(defineTask).mock.calls;

  await runTask({ data: null, error: null, executionInfo: { eventId: '1', taskName: 'synchronize' } });

  const bodies = jest.mocked(scheduleNotificationAsync).mock.calls.map(([{ content }]) => content.body);
  expect(bodies).toEqual(['有用车申请待审批']);
});

test('the root component restores the stored session and opens Home', async () => {
  const [[RootComponent]] = jest.mocked(registerRootComponent).mock.calls;

  await render(<RootComponent />);

  expect(await screen.findByText(account.name, {}, { timeout: 20_000 })).toBeOnTheScreen();
});
