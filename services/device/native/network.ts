import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

import type { NetworkMonitor } from '@/services/device/types';

const PROBE_TIMEOUT_MS = 10_000;
const ONLINE_PROBE_INTERVAL_MS = 60_000;
const OFFLINE_PROBE_INTERVAL_MS = 5_000;

/** Probe the server repeatedly and report each result. Returns the function that stops probing. */
function startProbing(serverUrl: string, listener: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout>;

  async function probeServer(): Promise<void> {
    const isOnline = await axios
      .get(`${serverUrl}/health`, { timeout: PROBE_TIMEOUT_MS, signal: controller.signal })
      .then(() => true)
      .catch(() => false);
    if (!controller.signal.aborted) {
      timer = setTimeout(probeServer, isOnline ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS);
      listener(isOnline);
    }
  }

  void probeServer();
  return () => {
    controller.abort();
    clearTimeout(timer);
  };
}

/**
 * NetInfo reports only whether a network is attached. Its `isInternetReachable` is not used: on Android it repeats the
 * system's check, which fails on an intranet, even with `useNativeReachability: false`.
 */
export function createNetworkMonitor(serverUrl: string): NetworkMonitor {
  // NetInfo's own probe would call Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      let stopProbing: (() => void) | undefined;
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
        stopProbing?.();
        if (isConnected === false) {
          listener(false);
        } else {
          stopProbing = startProbing(serverUrl, listener);
        }
      });
      return () => {
        unsubscribe();
        stopProbing?.();
      };
    },
  };
}
