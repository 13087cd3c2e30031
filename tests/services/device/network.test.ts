import '@/tests/support/nativeLibraryFakes';

import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import axios from 'axios';

import { createNetworkMonitor } from '@/services/device/native/network';

const requestHealth = jest.spyOn(axios, 'get');
const listener = jest.fn();
let unsubscribe: () => void;

async function emitNetworkState(state: Partial<NetInfoState>) {
  const [handleState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  handleState(state as NetInfoState);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  listener.mockClear();
  requestHealth.mockResolvedValue({});
  unsubscribe = createNetworkMonitor('https://heshu.example').subscribe(listener);
});

afterEach(() => unsubscribe());

test('an intranet without internet access is online when the server responds', async () => {
  await emitNetworkState({ isConnected: true, isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[true]]);
});

test('a connected phone is offline until the server responds', async () => {
  requestHealth.mockRejectedValueOnce(new Error('timeout'));

  await emitNetworkState({ isConnected: true, isInternetReachable: true });
  await jest.runOnlyPendingTimersAsync();

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a disconnection stops the probes', async () => {
  await emitNetworkState({ isConnected: true });

  await emitNetworkState({ isConnected: false });
  await jest.runOnlyPendingTimersAsync();

  expect(listener.mock.calls).toEqual([[true], [false]]);
});
