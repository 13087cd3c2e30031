import axios from 'axios';

import type {
  DeviceServices,
  FileStore,
  LocalFile,
  LocalNotification,
  NetworkMonitor,
  NotificationCenter,
  RecordStore,
  StoredFile,
} from '@/services/device/types';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** A fake file's URI is a data URI that holds its content. */
function encodeFileUri(content: Buffer): string {
  return `data:;base64,${content.toString('base64')}`;
}

function readFileUri(uri: string): Buffer<ArrayBuffer> {
  return Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64');
}

export function createLocalFile(name: string, mimeType: string, content: Buffer): LocalFile {
  return { uri: encodeFileUri(content), name, mimeType, sizeBytes: content.length };
}

function createMemoryStorage(): RecordStore {
  let values = new Map<string, string>();
  const selectEntries = (prefix: string) => new Map([...values].filter(([key]) => key.startsWith(prefix)));
  return {
    getItem: async (key) => values.get(key) ?? null,
    getEntries: async (prefix) => selectEntries(prefix),
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    async removeAllExcept(prefix) {
      values = selectEntries(prefix);
    },
  };
}

function createMemoryFileStore(): FileStore {
  const files = new Map<string, StoredFile & { uri: string }>();
  let writeCount = 0;
  async function importFile(name: string, uri: string) {
    files.set(name, { name, uri, sizeBytes: readFileUri(uri).length, modifiedAt: ++writeCount });
    return uri;
  }
  return {
    importFile,
    async downloadFile(name, url, headers) {
      const { data } = await axios.get<Buffer>(url, { headers, responseType: 'arraybuffer' });
      return importFile(name, encodeFileUri(data));
    },
    findFile: async (name) => files.get(name)?.uri ?? null,
    listFiles: async () => [...files.values()],
    deleteFile: async (name) => void files.delete(name),
  };
}

function createFakeNetwork(): NetworkMonitor & { setOnline(isOnline: boolean): void } {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

function createFakeNotificationCenter(): NotificationCenter & { getNotifications(): LocalNotification[] } {
  const notifications = new Map<string, LocalNotification>();
  return {
    getNotifications: () => [...notifications.values()],
    hasPermission: async () => true,
    enableNotifications: jest.fn(),
    openSettings: jest.fn(),
    scheduleNotification: jest.fn(async (notification) => void notifications.set(notification.id, notification)),
    removeNotification: async (id) => void notifications.delete(id),
    removeAllNotifications: async () => notifications.clear(),
    subscribeToTaps: () => jest.fn(),
  };
}

export function createFakeServices(serverUrl: string) {
  return {
    serverUrl,
    deviceName: 'Test phone',
    secureStorage: createMemoryStorage(),
    preferenceStorage: createMemoryStorage(),
    recordStorage: createMemoryStorage(),
    cachedFiles: createMemoryFileStore(),
    queuedFiles: createMemoryFileStore(),
    network: createFakeNetwork(),
    notificationCenter: createFakeNotificationCenter(),
    filePicker: { pickDocument: jest.fn(), pickImage: jest.fn(), takePhoto: jest.fn() },
    display: { maximizeBrightness: jest.fn(() => jest.fn()), blockScreenshots: jest.fn(() => jest.fn()) },
    dateTimePicker: { presentation: 'inline', Component: () => null },
    PdfRenderer: () => null,
    createFilePart: async ({ uri, name, mimeType }) => new File([readFileUri(uri)], name, { type: mimeType }),
    shareFile: jest.fn(),
    deleteTemporaryFiles: jest.fn(),
    addCalendarEvent: jest.fn(),
    openUrl: jest.fn(),
    reportError: jest.fn(),
  } satisfies DeviceServices;
}
