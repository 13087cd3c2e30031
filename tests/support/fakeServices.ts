import type { DeviceServices, FileStore, KeyValueStore } from '@/services/device/types';

function createMemoryStorage(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createMemoryFileStore(): FileStore {
  const names = new Set<string>();
  async function storeFile(name: string) {
    names.add(name);
    return `file:///${name}`;
  }
  return {
    findFile: async (name) => (names.has(name) ? `file:///${name}` : null),
    downloadFile: storeFile,
    importFile: storeFile,
    listFiles: async () => [...names].map((name) => ({ name, sizeBytes: 1, modifiedAt: 0 })),
    deleteFile: async (name) => void names.delete(name),
  };
}

export function createFakeServices(serverUrl: string): DeviceServices {
  return {
    serverUrl,
    deviceName: 'Test phone',
    secureStorage: createMemoryStorage(),
    preferenceStorage: createMemoryStorage(),
    recordStorage: createMemoryStorage(),
    cachedFiles: createMemoryFileStore(),
    queuedFiles: createMemoryFileStore(),
    network: { subscribe: () => jest.fn() },
    filePicker: { pickDocument: jest.fn(), pickImage: jest.fn(), takePhoto: jest.fn() },
    display: { maximizeBrightness: jest.fn(() => jest.fn()), blockScreenshots: jest.fn(() => jest.fn()) },
    dateTimePicker: { presentation: 'inline', Component: () => null },
    PdfRenderer: () => null,
    createFilePart: jest.fn(),
    shareFile: jest.fn(),
    addCalendarEvent: jest.fn(),
    openUrl: jest.fn(),
  };
}
